import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "../../../components";
import {
  ExportStatus,
  useExportEverything,
} from "../../../components/ExportStatus";
import { useAccount } from "../../../context/AccountContext";

export function ExportEverything(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const exporting = useExportEverything(async () => account);
  return (
    <>
      <RowGroup>
        <Row
          icon="tray-arrow-up"
          label={t("files.everything.action")}
          detail={t("files.everything.hint")}
          onPress={exporting.start}
        />
      </RowGroup>
      <ExportStatus exporting={exporting} />
    </>
  );
}
