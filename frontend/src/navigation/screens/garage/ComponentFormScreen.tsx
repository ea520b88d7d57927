import {
  COMPONENT_KINDS,
  componentFormSchema,
  type ComponentForm,
  type ComponentKind,
} from "@ride-tracker/core/contract";
import {
  DEFAULT_INTERVAL_KM,
  addComponent,
  nextKindToAdd,
  retireComponent,
  type Part,
} from "@ride-tracker/core/garage";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ChipChoice,
  Field,
  NumberField,
  PastDayField,
  TextField,
  useSchemaForm,
} from "../../../components";
import { requestNotificationPermission } from "../../../device/notifications";
import { partName } from "../../../i18n/names";
import type { RouteProps } from "../../routes";
import { FormPage } from "./FormPage";
import { WithBike } from "./WithBike";

export function ComponentFormScreen({
  route,
}: RouteProps<"ComponentForm">): ReactNode {
  const { bikeId, componentId } = route.params;
  return (
    <WithBike bikeId={bikeId}>
      {({ parts }) => (
        <ComponentFields
          bikeId={bikeId}
          fitted={parts.find(({ id }) => id === componentId)}
          firstKind={nextKindToAdd(parts)}
        />
      )}
    </WithBike>
  );
}

interface ComponentFieldsProps {
  bikeId: string;
  fitted?: Part;
  firstKind: ComponentKind;
}

function ComponentFields({
  bikeId,
  fitted,
  firstKind,
}: ComponentFieldsProps): ReactNode {
  const { t } = useTranslation();
  // Kept, so that an edit does not turn into an addition when the part is retired meanwhile.
  const [part] = useState(fitted);
  const suggestionsFor = (kind: ComponentKind): Partial<ComponentForm> => ({
    label: kind === "other" ? "" : t(`garage.kinds.${kind}`),
    serviceIntervalKm: DEFAULT_INTERVAL_KM[kind] as number,
  });
  const form = useSchemaForm(
    componentFormSchema,
    componentFormSchema.safeParse(part && { ...part, label: partName(part) })
      .data ?? {
      kind: firstKind,
      kmAtInstall: 0,
      ...suggestionsFor(firstKind),
    },
  );

  /** Swaps the suggestions, and leaves what the rider typed. */
  function chooseKind(kind: ComponentKind): void {
    const before = suggestionsFor(form.getValues("kind"));
    const after = suggestionsFor(kind);
    form.setValue("kind", kind, { shouldDirty: true });
    for (const field of ["label", "serviceIntervalKm"] as const)
      if (form.getValues(field) === before[field])
        form.setValue(field, after[field] as string | number, {
          shouldValidate: form.formState.isSubmitted,
        });
  }

  return (
    <FormPage
      title={t(part ? "garage.editComponent" : "garage.addComponent")}
      form={form}
      save={async (store, values, changed) => {
        if (part)
          return store.write((writer) =>
            writer.update("component", part.id, changed),
          );
        await addComponent(store, bikeId, values);
        // Asked here, where the rider can see what it is for.
        void requestNotificationPermission();
      }}
      removal={
        part && {
          label: t("garage.removeComponent"),
          question: {
            title: t("garage.removeTitle"),
            message: t("garage.removeMessage"),
            confirmLabel: t("garage.remove"),
          },
          remove: (store) => retireComponent(store, part.id),
        }
      }
    >
      <Field label={t("garage.type")}>
        <ChipChoice
          label={t("garage.type")}
          value={form.watch("kind")}
          onChange={chooseKind}
          options={COMPONENT_KINDS.map((value) => ({
            value,
            label: t(`garage.kinds.${value}`),
          }))}
        />
      </Field>
      <TextField form={form} name="label" label={t("garage.name")} />
      <PastDayField
        form={form}
        name="installedAt"
        label={t("garage.fittedOn")}
      />
      <NumberField
        form={form}
        name="kmAtInstall"
        unit="km"
        label={t("garage.alreadyRidden")}
        hint={part ? undefined : t("garage.alreadyRiddenHint")}
        selectTextOnFocus
      />
      <NumberField
        form={form}
        name="serviceIntervalKm"
        unit="km"
        whole
        label={t("garage.interval")}
        selectTextOnFocus
      />
    </FormPage>
  );
}
