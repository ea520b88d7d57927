import type { UseMutationResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionTiles, type TileAction } from "./ActionTiles";
import { BottomSheet } from "./BottomSheet";
import { RoundButton } from "./Button";
import { NameForm } from "./form/NameForm";
import { Notice } from "./Notice";

interface MoreMenuProps {
  name: string;
  renaming: UseMutationResult<boolean, Error, { name?: string }>;
  isExporting: boolean;
  exportError?: string | null;
  onExport(): void;
  /** Shown last. The sheet closes first. */
  extra?: TileAction;
}

/** The "more" button of a ride or route, and what it opens. */
export function MoreMenu({
  name,
  renaming,
  isExporting,
  exportError,
  onExport,
  extra,
}: MoreMenuProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<"actions" | "rename" | null>(null);
  const close = (): void => setOpen(null);
  const actions: TileAction[] = [
    {
      icon: "pencil-outline",
      label: t("trips.detail.rename"),
      onPress: () => setOpen("rename"),
    },
    {
      icon: "tray-arrow-up",
      label: t("trips.detail.exportGpx"),
      disabled: isExporting,
      onPress: onExport,
    },
  ];
  if (extra)
    actions.push({
      ...extra,
      onPress() {
        close();
        extra.onPress();
      },
    });
  return (
    <>
      <RoundButton
        icon="dots-horizontal"
        label={t("common.more")}
        onPress={() => setOpen("actions")}
      />
      <BottomSheet visible={open === "actions"} title={name} onClose={close}>
        <ActionTiles actions={actions} />
        {exportError && <Notice tone="error" message={exportError} />}
      </BottomSheet>
      <BottomSheet
        visible={open === "rename"}
        title={t("trips.detail.rename")}
        onClose={close}
      >
        <NameForm
          initial={name}
          saving={renaming}
          onSave={(_name, changed) =>
            renaming.mutate(changed, { onSuccess: close })
          }
        />
      </BottomSheet>
    </>
  );
}
