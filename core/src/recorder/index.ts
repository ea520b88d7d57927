export type { Attachments, PointObserver, SensorSource } from "./attachments";
export type { Fix, SensorReading } from "./fix";
export { BATCH_MS } from "./openRide";
export * from "./recorder";
export {
  isUnderWay,
  type LiveRide,
  type RideChoice,
  type RideStatus,
} from "./rideState";
export * from "./sampleRide";
export * from "./warnings";
