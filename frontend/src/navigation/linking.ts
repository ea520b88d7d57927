import {
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";
import { createURL, getLinkingURL } from "expo-linking";
import type { RootParams, TabParams } from "./routes";

const TAB_UNDER: Partial<Record<keyof RootParams, keyof TabParams>> = {
  RideDetail: "Trips",
  Share: "Trips",
  PosterEditor: "Trips",
  Import: "Trips",
  RoutePlanner: "Routes",
  RouteDetail: "Routes",
  BikeDetail: "Garage",
  BikeForm: "Garage",
  ComponentForm: "Garage",
  EditSetting: "Profile",
  DeleteAccount: "Profile",
};

/** A page that is reloaded or opened by a link goes back to its own tab. */
const stateOverOwnTab: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const [first, page] = state?.routes ?? [];
  const tab = page && TAB_UNDER[page.name as keyof RootParams];
  if (!tab || first.name !== "Tabs") return state;
  const tabs = { ...first, state: { routes: [{ name: tab }] } };
  return { ...state, routes: [tabs, page] };
};

/** On the web the API shares our origin, so the app's own pages stay under /app. */
export function linkingOver(
  initialRouteName: keyof RootParams | undefined,
): LinkingOptions<RootParams> {
  return {
    prefixes: [createURL("/")],
    // On iOS JavaScript starts before a link is known, so React Native's own copy of it is empty.
    getInitialURL: getLinkingURL,
    getStateFromPath: stateOverOwnTab,
    config: {
      initialRouteName,
      screens: {
        Welcome: "app/welcome",
        SignIn: "app/sign-in",
        Onboarding: "app/onboarding",
        Tabs: {
          screens: {
            Home: "",
            Trips: "app/trips",
            Routes: "app/routes",
            Garage: "app/garage",
            Profile: "app/profile",
          },
        },
        Recording: "app/recording",

        RideDetail: "app/trips/:rideId",
        Share: "app/trips/:rideId/share",
        PosterEditor: "app/trips/:rideId/poster",

        RoutePlanner: "app/planner",
        RouteDetail: "app/routes/:routeId",

        Import: "app/import",

        BikeDetail: "app/garage/:bikeId",
        BikeForm: "app/bike",
        ComponentForm: "app/garage/:bikeId/component",
        Sensors: "app/sensors",

        Achievements: "app/achievements",
        EditSetting: "app/profile/:setting",

        DeleteAccount: "app/delete-account",
        PublicProfile: "u/:name",
        PublicRide: "r/:rideId",
      },
    },
  };
}
