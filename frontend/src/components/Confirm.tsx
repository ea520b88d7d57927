import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { radius, space } from "../constants/theme";
import { useModal } from "../hooks/useModal";
import { Button } from "./Button";
import { Text } from "./Text";

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A red button, unless this is false. */
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** `if (await confirm({ ... }))` asks before something that cannot be undone. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error("useConfirm needs a ConfirmHost above it.");
  return confirm;
}

function Asking({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const modal = useModal(() => onAnswer(false));
  return (
    <View
      ref={modal}
      role="alertdialog"
      aria-modal
      aria-label={question.title}
      style={styles.content}
    >
      <Text variant="heading" role="heading" center>
        {question.title}
      </Text>
      <Text color="secondary" center style={styles.message}>
        {question.message}
      </Text>
      <Button
        size="medium"
        variant={question.danger === false ? "filled" : "danger"}
        label={question.confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button
        size="medium"
        variant="plain"
        label={question.cancelLabel ?? t("common.cancel")}
        onPress={() => onAnswer(false)}
      />
    </View>
  );
}

export function ConfirmHost({ children }: PropsWithChildren): ReactNode {
  const [open, setOpen] = useState<
    Question & { resolve(confirmed: boolean): void }
  >();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (confirmed: boolean): void => {
    open?.resolve(confirmed);
    setOpen(undefined);
  };
  return (
    <ConfirmContext value={confirm}>
      <View aria-hidden={Boolean(open)} style={styles.screen}>
        <Portal.Host>{children}</Portal.Host>
      </View>
      {open && (
        <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
          <Asking question={open} onAnswer={answer} />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  dialog: {
    width: "86%",
    maxWidth: 360,
    alignSelf: "center",
    borderRadius: radius.panel,
  },
  content: {
    gap: 8,
    padding: space.gutter,
    paddingTop: space.section,
  },
  message: { marginBottom: 12 },
});
