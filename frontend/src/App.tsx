import { useEffect, type ReactElement } from "react";
import { Platform } from "react-native";
import { Provider as ReduxProvider } from "react-redux";
import { handOffToOpener } from "./account/browserSignIn";
import { CrashBoundary } from "./components/CrashBoundary";
import { preloadMap } from "./components/map";
import { FaultPage } from "./components/FaultPage";
import { AccountProvider } from "./context/AccountContext";
import { LookProvider } from "./components/LookProvider";
import { QueryProvider } from "./context/QueryProvider";
import { prepareOfflineStart } from "./device/offlineStart";
import { useAccountDetails } from "./hooks/useAccountDetails";
import { useReminderNotifications } from "./hooks/useReminderNotifications";
import { Navigation } from "./navigation/Navigation";
import { RiderNavigation } from "./navigation/RiderNavigation";
import { useRecorder } from "./recorder";
import { reduxStore } from "./state/store";
import { keepRouteMaps } from "./sync/routeMaps";
import { attachSyncTriggers } from "./sync/triggers";

const isSignInWindow = handOffToOpener();
const isPublicLink =
  Platform.OS === "web" && /^\/[ur]\//.test(window.location.pathname);

/** Opens no store, so a link also works beside a tab that has the app open. */
function PublicViewer(): ReactElement {
  return (
    <CrashBoundary>
      <QueryProvider>
        <Navigation stage="visitor" />
      </QueryProvider>
    </CrashBoundary>
  );
}

/** Hooks that need the account, and no screen. */
function AccountServices(): null {
  useReminderNotifications();
  // Fetched while there is a connection, for sharing at the end of a ride without one.
  useAccountDetails();
  return null;
}

/** Hooks called here outlive sign-outs and crashed screens. */
function RiderApp(): ReactElement {
  useRecorder();
  useEffect(attachSyncTriggers, []);
  useEffect(prepareOfflineStart, []);
  useEffect(preloadMap, []);
  useEffect(keepRouteMaps, []);
  return (
    <CrashBoundary>
      <AccountProvider FaultPage={FaultPage}>
        <AccountServices />
        <RiderNavigation />
      </AccountProvider>
    </CrashBoundary>
  );
}

export function App(): ReactElement | null {
  if (isSignInWindow) return null;
  return (
    <ReduxProvider store={reduxStore}>
      <LookProvider>
        {isPublicLink ? <PublicViewer /> : <RiderApp />}
      </LookProvider>
    </ReduxProvider>
  );
}
