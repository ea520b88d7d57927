// Each screen is exported under its name in routes.ts.

// Signing in
export { WelcomeScreen as Welcome } from "./signIn/WelcomeScreen";
export { SignInScreen as SignIn } from "./signIn/SignInScreen";
export { OnboardingScreen as Onboarding } from "./onboarding/OnboardingScreen";

// Home and profile
export { HomeScreen as Home } from "./home/HomeScreen";
export { AchievementsScreen as Achievements } from "./achievements/AchievementsScreen";
export { ProfileScreen as Profile } from "./profile/ProfileScreen";
export { EditSettingScreen as EditSetting } from "./profile/EditSettingScreen";

// Recording
export { RecordingScreen as Recording } from "./recording/RecordingScreen";

// Trips
export { RideDetailScreen as RideDetail } from "./trips/RideDetailScreen";
export { TripsScreen as Trips } from "./trips/TripsScreen";

// Sharing
export { PosterEditorScreen as PosterEditor } from "./share/PosterEditorScreen";
export { ShareScreen as Share } from "./share/ShareScreen";

// Routes
export { RouteDetailScreen as RouteDetail } from "./routes/RouteDetailScreen";
export { RoutePlannerScreen as RoutePlanner } from "./routes/RoutePlannerScreen";
export { RoutesScreen as Routes } from "./routes/RoutesScreen";

// Import
export { ImportScreen as Import } from "./import/ImportScreen";

// Garage
export { BikeDetailScreen as BikeDetail } from "./garage/BikeDetailScreen";
export { BikeFormScreen as BikeForm } from "./garage/BikeFormScreen";
export { ComponentFormScreen as ComponentForm } from "./garage/ComponentFormScreen";
export { GarageScreen as Garage } from "./garage/GarageScreen";
export { SensorsScreen as Sensors } from "./sensors/SensorsScreen";

// Account and public pages
export { DeleteAccountScreen as DeleteAccount } from "./account/DeleteAccountScreen";
export { PublicProfileScreen as PublicProfile } from "./public/PublicProfileScreen";
export { PublicRideScreen as PublicRide } from "./public/PublicRideScreen";
