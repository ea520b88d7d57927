import {
  NAME_MAX_LENGTH,
  routeSchema,
  type PlannedRoute,
} from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ErrorNotice,
  TextField,
  useSchemaForm,
} from "../../../components";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useFormat } from "../../../i18n";

const nameSchema = routeSchema.pick({ name: true });

interface SaveRouteFormProps {
  route: PlannedRoute;
  destination: string | undefined;
  onSaved(routeId: string): void;
}

export function SaveRouteForm({
  route,
  destination,
  onSaved,
}: SaveRouteFormProps): ReactNode {
  const { t } = useTranslation();
  const distance = useFormat().distance(route.distanceM, 0).text;
  const suggested =
    route.mode === "loop"
      ? t("routes.planner.nameLoop", { distance })
      : destination
        ? t("routes.planner.nameTo", { place: destination })
        : t("routes.planner.namePlain", { distance });
  const form = useSchemaForm(nameSchema, {
    name: suggested.slice(0, NAME_MAX_LENGTH),
  });
  const saving = useStoreMutation(async (store, name: string) => {
    const id = store.environment.newId();
    await store.write((writer) =>
      writer.create("route", id, { ...route, name }),
    );
    return id;
  });
  const save = form.handleSubmit(({ name }) => {
    if (!saving.isPending) saving.mutate(name, { onSuccess: onSaved });
  });
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("routes.planner.name")}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <ErrorNotice error={saving.error} />
      <Button label={t("common.save")} busy={saving.isPending} onPress={save} />
    </>
  );
}
