import { codeRequestSchema } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ErrorNotice,
  Mark,
  Screen,
  Text,
  TextField,
  TitleBlock,
  useSchemaForm,
} from "../../../components";
import { space } from "../../../constants/theme";
import { useAwaitedCode } from "../../../hooks/useAwaitedCode";
import { useRequestCode } from "../../../hooks/useEmailSignIn";
import { ProviderButtons } from "../account/ProviderButtons";
import { CodeStep } from "./CodeStep";

const emailSchema = codeRequestSchema.pick({ email: true });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(emailSchema, { email: "" });
  const request = useRequestCode();
  const [sentTo, setSentTo] = useAwaitedCode();
  const send = form.handleSubmit(({ email }) => {
    if (!request.isPending)
      request.mutate(email, { onSuccess: () => setSentTo(email) });
  });

  if (sentTo) return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <Screen contentStyle={{ gap: space.card }}>
      <Mark size={88} />
      <TitleBlock title={t("signIn.title")} hint={t("signIn.hint")} />
      <TextField
        form={form}
        name="email"
        label={t("signIn.email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => send()}
      />
      <ErrorNotice error={request.error} onRetry={send} />
      <Button
        label={t("signIn.sendCode")}
        busy={request.isPending}
        onPress={() => send()}
      />
      <ProviderButtons />
      <Text variant="caption" center>
        {t("signIn.smallPrint")}
      </Text>
    </Screen>
  );
}
