import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { fetchMapInfo } from "../../../api/map";
import { Notice } from "../../../components";

/** Asks the server afresh, since a map whose tiles fail to load says nothing. */
export function OfflineMapNotice(): ReactNode {
  const { t } = useTranslation();
  const { isError } = useQuery({
    queryKey: ["mapWithinReach"],
    queryFn: fetchMapInfo,
    gcTime: 0,
  });
  return (
    isError && <Notice icon="wifi-off" message={t("share.editor.mapOffline")} />
  );
}
