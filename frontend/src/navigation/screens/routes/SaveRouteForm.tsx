import {
  NAME_MAX_LENGTH,
  type PlannedRoute,
} from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NameForm } from "../../../components";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useFormat } from "../../../i18n";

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
  const saving = useStoreMutation(async (store, name: string) => {
    const id = store.environment.newId();
    await store.write((writer) =>
      writer.create("route", id, { ...route, name }),
    );
    return id;
  });
  return (
    <NameForm
      initial={suggested.slice(0, NAME_MAX_LENGTH)}
      saving={saving}
      onSave={(name) => saving.mutate(name, { onSuccess: onSaved })}
    />
  );
}
