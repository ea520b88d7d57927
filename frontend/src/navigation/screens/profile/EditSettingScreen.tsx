import { typedProfileSchema, type Profile } from "@ride-tracker/core/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Loaded,
  SaveButton,
  Screen,
  useDiscardGuard,
  useSchemaForm,
} from "../../../components";
import { useProfile } from "../../../hooks/useProfile";
import { useUpdateProfile } from "../../../hooks/useProfileEdits";
import { profile as texts } from "../../../i18n/texts/en.json";
import type { RouteProps } from "../../routes";
import { SettingField, type Setting } from "./SettingField";

export function EditSettingScreen({
  route,
}: RouteProps<"EditSetting">): ReactNode {
  const { setting } = route.params;
  const profile = useProfile();
  // A link can name anything.
  if (profile.data && Object.hasOwn(texts.labels, setting))
    return <SettingForm profile={profile.data} setting={setting} />;
  return (
    <Screen>
      <Loaded query={profile}>{() => null}</Loaded>
    </Screen>
  );
}

function SettingForm({
  profile,
  setting,
}: {
  profile: Profile;
  setting: Setting;
}): ReactNode {
  const { t } = useTranslation();
  const [schema] = useState(() => typedProfileSchema(Date.now()));
  const form = useSchemaForm(schema, profile);
  const update = useUpdateProfile();
  const { isDirty } = form.formState;
  const leave = useDiscardGuard(isDirty);

  async function save(): Promise<void> {
    // Only this value is checked and written, so a change from another phone is not undone.
    if (!isDirty) return leave();
    if (await form.trigger(setting, { shouldFocus: true }))
      update.mutate(
        { [setting]: form.getValues(setting) },
        { onSuccess: leave },
      );
  }

  return (
    <Screen
      title={t(`profile.labels.${setting}`)}
      hint={t(`profile.hints.${setting}`)}
      footer={<SaveButton saving={update} onPress={save} />}
    >
      <SettingField form={form} setting={setting} hideLabel onSubmit={save} />
    </Screen>
  );
}
