import type { Profile } from "@ride-tracker/core/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Row, RowGroup, SwitchRow } from "../../../components";
import {
  usePhoneSetting,
  useSetPhoneSetting,
} from "../../../hooks/usePhoneSetting";
import { useFormat } from "../../../i18n";
import { LANGUAGE_NAMES } from "../../../i18n/languages";
import type { Setting } from "./SettingField";

const GROUPS = {
  aboutYou: ["displayName", "birthYear", "weightKg"],
  riding: ["maxHrOverride", "goalOverrideKm"],
  app: ["units", "language"],
} satisfies Record<string, Setting[]>;

export function SettingGroups({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const keepScreenOn = usePhoneSetting("keepScreenOn");
  const setKeepScreenOn = useSetPhoneSetting("keepScreenOn");
  const { maxHrOverride, goalOverrideKm } = profile;
  const values: Record<Setting, string> = {
    displayName: profile.displayName,
    birthYear: format.plainNumber(profile.birthYear),
    weightKg: format.weight(profile.weightKg).text,
    maxHrOverride:
      maxHrOverride === null
        ? t("profile.automatic")
        : format.heartRate(maxHrOverride).text,
    goalOverrideKm:
      goalOverrideKm === null
        ? t("profile.automatic")
        : format.kilometers(goalOverrideKm).text,
    units: t(`profile.${profile.units}`),
    language: LANGUAGE_NAMES[profile.language],
  };
  const row = (setting: Setting): ReactNode => (
    <Row
      key={setting}
      label={t(`profile.labels.${setting}`)}
      value={values[setting]}
      onPress={() => navigation.navigate("EditSetting", { setting })}
    />
  );
  const openSensors = (): void => navigation.navigate("Sensors");
  return (
    <>
      <RowGroup title={t("profile.aboutYou")}>
        {GROUPS.aboutYou.map(row)}
      </RowGroup>
      <RowGroup title={t("profile.riding")}>
        {GROUPS.riding.map(row)}
        <Row label={t("profile.sensors")} onPress={openSensors} />
        <SwitchRow
          label={t("profile.keepScreenOn")}
          value={keepScreenOn.data ?? true}
          onChange={setKeepScreenOn.mutate}
        />
      </RowGroup>
      <ErrorNotice error={setKeepScreenOn.error} title={t("common.notSaved")} />
      <RowGroup title={t("profile.app")}>{GROUPS.app.map(row)}</RowGroup>
    </>
  );
}
