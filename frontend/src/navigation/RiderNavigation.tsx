import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isSetAsideUntold, noteSetAsideTold } from "../account/stores";
import { FaultPage } from "../components/FaultPage";
import { useSession } from "../context/AccountContext";
import { usePhoneSetting } from "../hooks/usePhoneSetting";
import { useMutation, useQuery } from "@tanstack/react-query";
import { Navigation } from "./Navigation";

function SignedIn({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const onboarded = usePhoneSetting("onboarded");
  const setAside = useQuery({
    queryKey: ["setAside"],
    queryFn: () => isSetAsideUntold(userId),
    staleTime: Infinity,
  });
  const told = useMutation({ mutationFn: () => noteSetAsideTold(userId) });

  if (onboarded.isLoadingError)
    return (
      <FaultPage
        fault="unavailable"
        onAction={() => void onboarded.refetch()}
      />
    );
  if (onboarded.isPending || setAside.isPending) return null;
  if (setAside.data && told.isIdle)
    return (
      <FaultPage
        fault="setAside"
        actionLabel={t("common.continue")}
        onAction={() => told.mutate()}
      />
    );
  return <Navigation stage={onboarded.data ? "ready" : "needsOnboarding"} />;
}

/** The screens that fit the session. */
export function RiderNavigation(): ReactNode {
  const { account } = useSession();
  return account ? (
    <SignedIn userId={account.user.id} />
  ) : (
    <Navigation stage="signedOut" />
  );
}
