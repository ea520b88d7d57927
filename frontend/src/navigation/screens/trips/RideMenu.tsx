import { useNavigation } from "@react-navigation/native";
import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MoreMenu, showToast, useConfirm } from "../../../components";
import { useDraft } from "../../../hooks/useDraft";
import { useRideExport } from "../../../hooks/useRideExport";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useEditRide } from "../../../hooks/useTrips";
import { notesDraftKey } from "./useNoteDraft";

export function RideMenu({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const edit = useEditRide(ride.id);
  const gpx = useRideExport("gpx");
  const { clearDraft } = useDraft(notesDraftKey(ride.id));
  const remove = useStoreMutation((store) =>
    store.write((writer) => writer.remove("ride", ride.id)),
  );

  async function deleteRide(): Promise<void> {
    const confirmed = await confirm({
      title: t("trips.detail.deleteTitle"),
      message: t("trips.detail.deleteMessage", { name: ride.name }),
      confirmLabel: t("common.delete"),
    });
    if (!confirmed) return;
    try {
      await remove.mutateAsync();
    } catch {
      return showToast(t("trips.changeFailed"));
    }
    clearDraft();
    const wasPublic = ["public", "stillPublic"].includes(ride.visibility);
    showToast(t(`trips.detail.${wasPublic ? "deletedHere" : "deleted"}`));
    navigation.goBack();
  }

  return (
    <MoreMenu
      name={ride.name}
      renaming={edit}
      isExporting={gpx.isPending}
      exportError={gpx.errorMessage}
      onExport={() => gpx.exportRide(ride)}
      extra={{
        icon: "trash-can-outline",
        label: t("common.delete"),
        danger: true,
        onPress: () => void deleteRide(),
      }}
    />
  );
}
