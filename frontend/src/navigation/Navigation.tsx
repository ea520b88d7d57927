import {
  NavigationContainer,
  createNavigationContainerRef,
  useIsFocused,
  useRoute,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  useMemo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ConfirmHost, dismissToast, ToastHost } from "../components";
import { useTheme } from "../constants/theme";
import { useProfilePreferences } from "../hooks/useProfilePreferences";
import { useProgressRecords } from "../hooks/useProgress";
import { linkingOver } from "./linking";
import { LivePillBelow } from "./LivePillBelow";
import { screenNamed } from "./registered";
import type { RootParams, ScreenName } from "./routes";
import { Tabs } from "./Tabs";

export type Stage = "visitor" | "signedOut" | "needsOnboarding" | "ready";
type RootScreen = keyof RootParams & ScreenName;

const Root = createNativeStackNavigator<RootParams>();

/** For code outside screens, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootParams>();

const FIRST_SCREEN = {
  visitor: undefined,
  signedOut: "Welcome",
  needsOnboarding: "Onboarding",
  ready: "Tabs",
} as const;
const SIGNING_IN: RootScreen[] = ["Welcome", "SignIn"];
const ONBOARDING: RootScreen[] = ["Onboarding"];
const PUSHED: RootScreen[] = [
  "RideDetail",
  "RoutePlanner",
  "RouteDetail",
  "BikeDetail",
  "Sensors",
  "Achievements",
  "EditSetting",
  "DeleteAccount",
];
const MODAL: RootScreen[] = [
  "Recording",
  "PosterEditor",
  "Import",
  "BikeForm",
  "ComponentForm",
];
const SHEETS: RootScreen[] = ["Share"];
const PUBLIC: RootScreen[] = ["PublicProfile", "PublicRide"];

function rootScreens(names: RootScreen[]): ReactNode {
  return names.map((name) => (
    <Root.Screen key={name} name={name} component={screenNamed(name)} />
  ));
}

/** These draw the live pill themselves, show the ride, or let the screen below show through. */
const WITHOUT_LIVE_PILL: string[] = ["Tabs", "Recording", ...SHEETS];

/** A native modal covers anything drawn at the app's root, so each screen hosts its own overlays. */
function Overlays({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const { name } = useRoute();
  const page = (
    <>
      {children}
      {/* The tabs put their toast above their pills. */}
      {name !== "Tabs" && isFocused && <ToastHost />}
    </>
  );
  return (
    <ConfirmHost>
      {WITHOUT_LIVE_PILL.includes(name) ? (
        page
      ) : (
        <LivePillBelow>{page}</LivePillBelow>
      )}
    </ConfirmHost>
  );
}

function withOverlays({ children }: PropsWithChildren): ReactElement {
  return <Overlays>{children}</Overlays>;
}

export function Navigation({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const { navigation } = useTheme();
  useProfilePreferences();
  useProgressRecords();
  const linking = useMemo(() => linkingOver(FIRST_SCREEN[stage]), [stage]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigation}
      linking={linking}
      onStateChange={dismissToast}
      documentTitle={{
        enabled: Platform.OS === "web",
        formatter: () => t("common.appName"),
      }}
    >
      <Root.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={withOverlays}
      >
        {stage === "signedOut" && rootScreens(SIGNING_IN)}
        {stage === "needsOnboarding" && rootScreens(ONBOARDING)}
        {stage === "ready" && (
          <>
            <Root.Screen name="Tabs" component={Tabs} />
            {rootScreens(PUSHED)}
            <Root.Group
              screenOptions={{
                presentation: "fullScreenModal",
                animation: "slide_from_bottom",
              }}
            >
              {rootScreens(MODAL)}
            </Root.Group>
            <Root.Group
              screenOptions={{
                presentation: "transparentModal",
                animation: "none",
              }}
            >
              {rootScreens(SHEETS)}
            </Root.Group>
          </>
        )}
        {rootScreens(PUBLIC)}
      </Root.Navigator>
    </NavigationContainer>
  );
}
