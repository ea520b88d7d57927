import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../Confirm";

/** Asks before unsaved typing is left behind. Returns the way to go back without asking, after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: t("common.discardChangesTitle"),
        message: t("common.discardChangesMessage"),
        confirmLabel: t("common.discard"),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
