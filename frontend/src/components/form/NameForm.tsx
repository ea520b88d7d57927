import { rideSchema } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SaveButton, type Saving } from "./SaveButton";
import { TextField } from "./TextField";
import { changedValues, useSchemaForm } from "./useSchemaForm";

const nameSchema = rideSchema.pick({ name: true });

/** Names a ride or a route. */
export function NameForm({
  initial,
  saving,
  onSave,
}: {
  initial: string;
  saving: Saving;
  onSave: (name: string, changed: { name?: string }) => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(nameSchema, { name: initial });
  const save = form.handleSubmit(({ name }) => {
    if (!saving.isPending) onSave(name, changedValues(form, { name }));
  });
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("trips.detail.name")}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <SaveButton saving={saving} onPress={save} />
    </>
  );
}
