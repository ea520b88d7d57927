import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { ErrorNotice } from "../Notice";

export interface Saving {
  isPending: boolean;
  error: unknown;
}

/** A form's main button, under the reason why its last save failed. */
export function SaveButton({
  saving,
  label,
  onPress,
}: {
  saving: Saving;
  label?: string;
  onPress: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice title={t("common.notSaved")} error={saving.error} />
      <Button
        label={label ?? t("common.save")}
        busy={saving.isPending}
        onPress={() => void onPress()}
      />
    </>
  );
}
