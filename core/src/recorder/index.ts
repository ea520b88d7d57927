export type { Attachments, PointObserver } from "./attachments";
export type { Fix, SensorReading } from "./fix";
export type { Stop } from "./longStops";
export { EmptyRideError } from "./openRide";
export type { OutlinePoint } from "./outline";
export * from "./recorder";
export type { Reminder } from "./reminders";
export {
  isUnderWay,
  wentSomewhere,
  type LiveRide,
  type RideChoice,
  type RideStatus,
} from "./rideState";
export * from "./sampleRide";
export * from "./warnings";
