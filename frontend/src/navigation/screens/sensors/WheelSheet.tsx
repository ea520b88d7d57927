import { sensorSchema } from "@ride-tracker/core/contract";
import type { KnownSensor } from "@ride-tracker/core/sensors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  BottomSheet,
  changedValues,
  NumberField,
  SaveButton,
  useSchemaForm,
} from "../../../components";
import { useStoreMutation } from "../../../hooks/useStoreMutation";

const wheelSchema = sensorSchema.pick({ wheelCircMm: true });

export function WheelSheet({
  sensor,
  onClose,
}: {
  sensor: KnownSensor;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(wheelSchema, { wheelCircMm: sensor.wheelCircMm });
  const save = useStoreMutation((store, values: { wheelCircMm?: number }) =>
    store
      .write((writer) => writer.update("sensor", sensor.id, values))
      .then(onClose),
  );
  const submit = form.handleSubmit((values) =>
    save.mutate(changedValues(form, values)),
  );
  return (
    <BottomSheet visible title={sensor.name} onClose={onClose}>
      <NumberField
        form={form}
        name="wheelCircMm"
        unit="mm"
        whole
        label={t("sensors.wheelSize")}
        hint={t("sensors.wheelSizeHint")}
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <SaveButton saving={save} onPress={submit} />
    </BottomSheet>
  );
}
