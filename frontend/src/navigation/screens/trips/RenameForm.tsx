import { rideSchema } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ErrorNotice,
  TextField,
  useSchemaForm,
} from "../../../components";
import { useEditRide } from "../../../hooks/useTrips";

const nameSchema = rideSchema.pick({ name: true });

export function RenameForm({
  ride,
  onDone,
}: {
  ride: Stored<"ride">;
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation();
  const edit = useEditRide(ride.id);
  const form = useSchemaForm(nameSchema, { name: ride.name });
  const save = form.handleSubmit((values) =>
    edit.mutate(values, { onSuccess: onDone }),
  );
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("trips.detail.name")}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <ErrorNotice error={edit.error} />
      <Button label={t("common.save")} busy={edit.isPending} onPress={save} />
    </>
  );
}
