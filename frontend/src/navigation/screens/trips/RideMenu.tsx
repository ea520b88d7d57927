import { useNavigation } from "@react-navigation/native";
import type { Stored } from "@ride-tracker/core/store";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionTiles,
  BottomSheet,
  NameForm,
  Notice,
  RoundButton,
  showToast,
  useConfirm,
} from "../../../components";
import { useDraft } from "../../../hooks/useDraft";
import { useRideExport } from "../../../hooks/useRideExport";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useEditRide } from "../../../hooks/useTrips";
import { notesDraftKey } from "./useNoteDraft";

/** The "more" button, and what it opens. */
export function RideMenu({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [open, setOpen] = useState<"actions" | "rename" | null>(null);
  const close = (): void => setOpen(null);
  const edit = useEditRide(ride.id);
  const gpx = useRideExport("gpx");
  const { clearDraft } = useDraft(notesDraftKey(ride.id));
  const remove = useStoreMutation((store) =>
    store.write((writer) => writer.remove("ride", ride.id)),
  );

  async function deleteRide(): Promise<void> {
    close();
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
    <>
      <RoundButton
        icon="dots-horizontal"
        label={t("common.more")}
        onPress={() => setOpen("actions")}
      />
      <BottomSheet
        visible={open === "actions"}
        title={ride.name}
        onClose={close}
      >
        <ActionTiles
          actions={[
            {
              icon: "pencil-outline",
              label: t("trips.detail.rename"),
              onPress: () => setOpen("rename"),
            },
            {
              icon: "tray-arrow-up",
              label: t("trips.detail.exportGpx"),
              disabled: gpx.isPending,
              onPress: () => gpx.exportRide(ride),
            },
            {
              icon: "trash-can-outline",
              label: t("common.delete"),
              danger: true,
              onPress: () => void deleteRide(),
            },
          ]}
        />
        {gpx.errorMessage && <Notice tone="error" message={gpx.errorMessage} />}
      </BottomSheet>
      <BottomSheet
        visible={open === "rename"}
        title={t("trips.detail.rename")}
        onClose={close}
      >
        <NameForm
          initial={ride.name}
          saving={edit}
          onSave={(_name, changed) =>
            edit.mutate(changed, { onSuccess: close })
          }
        />
      </BottomSheet>
    </>
  );
}
