import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components";
import { openBatterySettings } from "../../../device/batterySettings";
import {
  usePhoneSetting,
  useSetPhoneSetting,
} from "../../../hooks/usePhoneSetting";
import { reportFailure } from "./reportFailure";

/** Shows until the rider has answered it once. */
export function BatteryHint(): ReactNode {
  const { t } = useTranslation();
  const seen = usePhoneSetting("batteryHintSeen");
  const setSeen = useSetPhoneSetting("batteryHintSeen");
  if (seen.data !== false || !setSeen.isIdle) return null;
  const openSettings = (): void => {
    setSeen.mutate(true);
    reportFailure(openBatterySettings());
  };
  return (
    <Notice
      icon="battery-alert-variant-outline"
      message={t("recording.batteryHint")}
      actions={[
        { label: t("common.openSettings"), onPress: openSettings },
        { label: t("common.close"), onPress: () => setSeen.mutate(true) },
      ]}
    />
  );
}
