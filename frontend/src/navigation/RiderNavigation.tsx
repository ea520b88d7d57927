import type { ReactNode } from "react";
import { openingFaultOf } from "../account/openingFault";
import { FaultPage } from "../components/FaultPage";
import { useSession } from "../context/AccountContext";
import { usePhoneSetting } from "../hooks/usePhoneSetting";
import { Navigation } from "./Navigation";

function SignedIn(): ReactNode {
  const onboarded = usePhoneSetting("onboarded");
  if (onboarded.isLoadingError)
    return (
      <FaultPage
        fault={openingFaultOf(onboarded.error)}
        onAction={() => void onboarded.refetch()}
      />
    );
  if (onboarded.isPending) return null;
  return <Navigation stage={onboarded.data ? "ready" : "needsOnboarding"} />;
}

/** The screens that fit the session. */
export function RiderNavigation(): ReactNode {
  return useSession().account ? <SignedIn /> : <Navigation stage="signedOut" />;
}
