import type { Store } from "@ride-tracker/core/store";
import type { PropsWithChildren, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import {
  Button,
  changedValues,
  SaveButton,
  Screen,
  useConfirm,
  useDiscardGuard,
  type Question,
  type SchemaForm,
} from "../../../components";
import { useStoreMutation } from "../../../hooks/useStoreMutation";

type Change = (store: Store) => Promise<unknown>;

interface FormPageProps<Values extends FieldValues> {
  title: string;
  form: SchemaForm<Values>;
  /** An edit writes only `changed`. */
  save(
    store: Store,
    values: Values,
    changed: Partial<Values>,
  ): Promise<unknown>;
  /** A red link after the fields. */
  removal?: { label: string; question: Question; remove: Change };
}

/** A modal form that closes once its change is stored, and keeps what was typed if it is not. */
export function FormPage<Values extends FieldValues>({
  title,
  form,
  save,
  removal,
  children,
}: PropsWithChildren<FormPageProps<Values>>): ReactNode {
  const confirm = useConfirm();
  const leave = useDiscardGuard(form.formState.isDirty);
  const change = useStoreMutation((store, apply: Change) =>
    apply(store).then(leave),
  );
  return (
    <Screen
      back="close"
      title={title}
      footer={
        <SaveButton
          saving={{
            error: change.error,
            isPending:
              form.formState.isSubmitting ||
              change.isPending ||
              change.isSuccess,
          }}
          onPress={form.handleSubmit((values) =>
            change.mutate((store) =>
              save(store, values, changedValues(form, values)),
            ),
          )}
        />
      }
    >
      {children}
      {removal && (
        <Button
          variant="dangerLink"
          label={removal.label}
          onPress={async () =>
            (await confirm(removal.question)) && change.mutate(removal.remove)
          }
        />
      )}
    </Screen>
  );
}
