import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  currentAccount,
  onSessionChange,
  sessionState,
  signIn,
  signOut,
  wipeAccount,
  type Account,
} from "../account";
import type { OpeningFault } from "../account/openingFault";
import { QueryProvider } from "./QueryProvider";

export interface SessionControls {
  account: Account | null;
  /** The rider is signed out because the server refused the session. */
  expired: boolean;
  signIn: typeof signIn;
  signOut: typeof signOut;
  wipeAccount(): Promise<void>;
}

const SessionContext = createContext<SessionControls | null>(null);

function openSession(): void {
  // A fault shows through the session's state.
  currentAccount().catch(console.warn);
}

/** Remounts its children for each account, so that no screen or cache outlives one. */
export function AccountProvider({
  FaultPage,
  children,
}: {
  /** Shown instead while the stores will not open. */
  FaultPage: ComponentType<{ fault: OpeningFault; onAction(): void }>;
  children: ReactNode;
}): ReactElement | null {
  const state = useSyncExternalStore(onSessionChange, sessionState);
  useEffect(openSession, []);

  const session = useMemo((): SessionControls | null => {
    if (state.status !== "open") return null;
    const { account, expired } = state;
    return {
      account,
      expired,
      signIn,
      signOut,
      wipeAccount: async () => {
        if (account) await wipeAccount(account.user.id);
      },
    };
  }, [state]);

  if (state.status === "fault")
    return <FaultPage fault={state.fault} onAction={openSession} />;
  if (!session) return null;
  return (
    <SessionContext key={session.account?.user.id} value={session}>
      <QueryProvider store={session.account?.store}>{children}</QueryProvider>
    </SessionContext>
  );
}

export function useSession(): SessionControls {
  const session = useContext(SessionContext);
  if (!session) throw new Error("useSession needs an AccountProvider.");
  return session;
}

/** `null` when signed out, and in the public viewer. */
export function useOptionalAccount(): Account | null {
  return useContext(SessionContext)?.account ?? null;
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) throw new Error("useAccount needs a signed-in rider.");
  return account;
}
