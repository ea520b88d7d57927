import { fileNameOf, writeRouteGpx } from "@ride-tracker/core/files";
import type { Stored } from "@ride-tracker/core/store";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionTiles,
  BottomSheet,
  NameForm,
  Notice,
  RoundButton,
} from "../../../components";
import { shareFile } from "../../../device/files";
import { FILE_TYPES } from "../../../device/fileTypes";
import { useStoreMutation } from "../../../hooks/useStoreMutation";

/** The "more" button, and what it opens. */
export function RouteMenu({ route }: { route: Stored<"route"> }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<"actions" | "rename" | null>(null);
  const close = (): void => setOpen(null);
  const rename = useStoreMutation((store, name: string) =>
    store.write((writer) => writer.update("route", route.id, { name })),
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
    <>
      <RoundButton
        icon="dots-horizontal"
        label={t("common.more")}
        onPress={() => setOpen("actions")}
      />
      <BottomSheet
        visible={open === "actions"}
        title={route.name}
        onClose={close}
      >
        <ActionTiles
          actions={[
            {
              icon: "pencil-outline",
              label: t("trips.detail.rename"),
              onPress: () => setOpen("rename"),
            },
            {
              icon: "tray-arrow-up",
              label: t("trips.detail.exportGpx"),
              disabled: gpx.isPending,
              onPress: () => gpx.mutate(),
            },
          ]}
        />
        {gpx.error && (
          <Notice tone="error" message={t("files.export.failed")} />
        )}
      </BottomSheet>
      <BottomSheet
        visible={open === "rename"}
        title={t("trips.detail.rename")}
        onClose={close}
      >
        <NameForm
          initial={route.name}
          saving={rename}
          onSave={(name) => rename.mutate(name, { onSuccess: close })}
        />
      </BottomSheet>
    </>
  );
}
