import { fileNameOf, writeRouteGpx } from "@ride-tracker/core/files";
import type { Stored } from "@ride-tracker/core/store";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MoreMenu } from "../../../components";
import { shareFile } from "../../../device/files";
import { FILE_TYPES } from "../../../device/fileTypes";
import { useStoreMutation } from "../../../hooks/useStoreMutation";

export function RouteMenu({ route }: { route: Stored<"route"> }): ReactNode {
  const { t } = useTranslation();
  const rename = useStoreMutation((store, changed: { name?: string }) =>
    store.write((writer) => writer.update("route", route.id, changed)),
  );
  const gpx = useMutation({
    mutationFn: () =>
      shareFile({
        ...FILE_TYPES.gpx,
        name: fileNameOf(route.name, "gpx"),
        content: writeRouteGpx(route),
      }),
  });
  return (
    <MoreMenu
      name={route.name}
      renaming={rename}
      isExporting={gpx.isPending}
      exportError={gpx.error && t("files.export.failed")}
      onExport={() => gpx.mutate()}
    />
  );
}
