import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { RootParams } from "./routes";

/** On the web the API shares our origin, so the app's own pages stay under /app. */
export function linkingOver(
  initialRouteName: keyof RootParams | undefined,
): LinkingOptions<RootParams> {
  return {
    prefixes: [createURL("/")],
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
        Ride: { screens: { Recording: "app/recording", Finish: "app/finish" } },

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
