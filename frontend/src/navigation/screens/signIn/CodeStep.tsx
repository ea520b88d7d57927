import { ApiFailure } from "@ride-tracker/core/api";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";
import { ActivityIndicator } from "react-native-paper";
import {
  Button,
  ErrorNotice,
  Screen,
  Text,
  showToast,
} from "../../../components";
import { API_URL } from "../../../constants/config";
import { radius, typography, useTheme } from "../../../constants/theme";
import {
  useRequestCode,
  useSignInWithCode,
} from "../../../hooks/useEmailSignIn";
import { useHardwareBack } from "../../../hooks/useHardwareBack";

/** The only place where a server may run without mail. */
const IS_OWN_MACHINE = /\/\/(localhost|127\.0\.0\.1)(:|$)/.test(API_URL);

const isRefusal = (error: unknown): boolean =>
  error instanceof ApiFailure && error.kind === "refused";

export function CodeStep({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const boxes = useRef<OtpInputRef>(null);
  const signIn = useSignInWithCode(email);
  const request = useRequestCode();
  useHardwareBack(onBack);

  function verify(code: string): void {
    if (signIn.isPending) return;
    request.reset();
    signIn.mutate(code, {
      onError: (error) => isRefusal(error) && boxes.current?.clear(),
    });
  }

  function resend(): void {
    signIn.reset();
    boxes.current?.clear();
    request.mutate(email, { onSuccess: () => showToast(t("signIn.resent")) });
  }

  return (
    <Screen
      title={t("signIn.codeTitle")}
      hint={t("signIn.codeHint", { email })}
      onBack={onBack}
    >
      <OtpInput
        ref={boxes}
        type="numeric"
        hideStick
        focusColor={colors.accent}
        onFilled={verify}
        textInputProps={{
          "aria-label": t("signIn.code"),
          // A pasted code often comes with spaces, which the library would refuse whole.
          maxLength: undefined,
          onChangeText: (text) =>
            boxes.current?.setValue(text.replace(/\D/g, "")),
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: {
            ...styles.box,
            backgroundColor: colors.field,
            borderColor: colors.fieldBorder,
          },
          pinCodeTextStyle: { ...typography.metric, color: colors.text },
        }}
      />
      {signIn.isPending && (
        <ActivityIndicator aria-label={t("common.loading")} />
      )}
      {signIn.isError && (
        <ErrorNotice
          error={signIn.error}
          onRetry={
            isRefusal(signIn.error) ? undefined : () => verify(signIn.variables)
          }
        />
      )}
      <ErrorNotice error={request.error} onRetry={resend} />
      <Button
        variant="link"
        label={t("signIn.resend")}
        busy={request.isPending}
        onPress={resend}
      />
      {IS_OWN_MACHINE && (
        <Text variant="caption" center>
          {t("signIn.codeInTerminal")}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: 8 },
  box: { flex: 1, borderRadius: radius.row, borderWidth: 1.5 },
});
