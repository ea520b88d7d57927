import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice } from "../../../components";
import {
  useProviders,
  useSignInWithProvider,
} from "../../../hooks/useSocialSignIn";

export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const providers = useProviders();
  const signIn = useSignInWithProvider();
  return (
    <>
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          variant="outline"
          label={t("account.continueWith", { name })}
          busy={signIn.isPending && signIn.variables === id}
          disabled={signIn.isPending && signIn.variables !== id}
          onPress={() => signIn.mutate(id)}
        />
      ))}
      <ErrorNotice
        error={signIn.error}
        onRetry={() => signIn.mutate(signIn.variables!)}
      />
    </>
  );
}
