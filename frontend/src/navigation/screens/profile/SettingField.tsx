import { LANGUAGES, type Profile } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ChoiceField,
  NumberField,
  TextField,
  type SchemaForm,
} from "../../../components";
import { LANGUAGE_NAMES } from "../../../i18n/languages";
import { phonePreferences } from "../../../i18n/preferences";
import type { RootParams } from "../../routes";

export type Setting = RootParams["EditSetting"]["setting"];

const UNITS = ["metric", "imperial"] as const;

interface SettingFieldProps {
  form: SchemaForm<Profile>;
  setting: Setting;
  hideLabel?: boolean;
  onSubmit: () => void;
}

/** The control for one value of the profile, in Onboarding and in Settings. */
export function SettingField({
  form,
  setting,
  hideLabel,
  onSubmit,
}: SettingFieldProps): ReactNode {
  const { t } = useTranslation();
  const field = {
    form,
    name: setting,
    label: t(`profile.labels.${setting}`),
    hideLabel,
  };
  const typed = {
    ...field,
    autoFocus: true,
    onSubmitEditing: () => onSubmit(),
  };
  const automatic = t("profile.automatic");
  switch (setting) {
    case "displayName":
      return (
        <TextField {...typed} autoComplete="name" autoCapitalize="words" />
      );
    case "birthYear":
      return <NumberField {...typed} whole />;
    case "weightKg":
      return <NumberField {...typed} unit="kg" />;
    case "maxHrOverride":
      return (
        <NumberField
          {...typed}
          whole
          suffix={t("units.bpm")}
          placeholder={automatic}
        />
      );
    case "goalOverrideKm":
      return <NumberField {...typed} unit="km" placeholder={automatic} />;
    case "units": {
      const options = UNITS.map((value) => ({
        value,
        label: t(`profile.${value}`),
        hint: t(`profile.${value}Hint`),
      }));
      return (
        <ChoiceField {...field} hideLabel variant="cards" options={options} />
      );
    }
    case "language": {
      const own = phonePreferences().language;
      const options = [...new Set([own, ...LANGUAGES])].map((value) => ({
        value,
        label: LANGUAGE_NAMES[value],
      }));
      return (
        <ChoiceField {...field} hideLabel variant="cards" options={options} />
      );
    }
  }
}
