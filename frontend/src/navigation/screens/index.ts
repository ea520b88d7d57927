// Each screen is exported under its name in routes.ts.

// Signing in

// Home and profile

// Recording
export { FinishScreen as Finish } from "./recording/FinishScreen";
export { RecordingScreen as Recording } from "./recording/RecordingScreen";

// Trips
export { RideDetailScreen as RideDetail } from "./trips/RideDetailScreen";
export { TripsScreen as Trips } from "./trips/TripsScreen";

// Sharing

// Routes

// Import

// Garage
export { BikeDetailScreen as BikeDetail } from "./garage/BikeDetailScreen";
export { BikeFormScreen as BikeForm } from "./garage/BikeFormScreen";
export { ComponentFormScreen as ComponentForm } from "./garage/ComponentFormScreen";
export { GarageScreen as Garage } from "./garage/GarageScreen";
export { SensorsScreen as Sensors } from "./sensors/SensorsScreen";

// Account and public pages

export {};
