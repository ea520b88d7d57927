import type { Profile } from "@ride-tracker/core/contract";
import type {
  NavigatorScreenParams,
  RouteProp,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

export type TabParams = {
  Home: undefined;
  Trips: undefined;
  Routes: undefined;
  Garage: undefined;
  Profile: undefined;
};

export type RootParams = {
  Welcome: undefined;
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Recording: { routeId?: string } | undefined;

  RideDetail: { rideId: string };
  Share: { rideId: string };
  PosterEditor: { rideId: string };

  RoutePlanner: undefined;
  RouteDetail: { routeId: string };

  Import: { as: "ride" | "route" } | undefined;

  BikeDetail: { bikeId: string };
  BikeForm: { bikeId?: string } | undefined;
  ComponentForm: { bikeId: string; componentId?: string };
  Sensors: undefined;

  Achievements: undefined;
  EditSetting: { setting: Exclude<keyof Profile, "isPublic"> };

  DeleteAccount: undefined;
  PublicProfile: { name: string };
  PublicRide: { rideId: string };
};

type AllParams = RootParams & TabParams;
export type ScreenName = Exclude<keyof AllParams, "Tabs">;

export interface RouteProps<Name extends ScreenName> {
  route: RouteProp<AllParams, Name>;
  navigation: NativeStackNavigationProp<RootParams>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
