import { handleRequestSchema } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  BottomSheet,
  SaveButton,
  TextField,
  useSchemaForm,
} from "../../../components";
import { useChooseHandle } from "../../../hooks/useChooseHandle";

export function HandleSheet({
  current,
  onClose,
}: {
  current: string | null;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(handleRequestSchema, { handle: current ?? "" });
  const choose = useChooseHandle();
  const save = form.handleSubmit(({ handle }) =>
    choose.mutate(handle, { onSuccess: onClose }),
  );
  return (
    <BottomSheet visible title={t("account.chooseHandle")} onClose={onClose}>
      <TextField
        form={form}
        name="handle"
        label={t("account.handle")}
        hint={t(current ? "account.handleChangeHint" : "account.handleHint")}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => save()}
      />
      <SaveButton saving={choose} onPress={save} />
    </BottomSheet>
  );
}
