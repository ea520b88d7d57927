export type { Attachments, PointObserver } from "./attachments";
export type { Fix, SensorReading } from "./fix";
export type { OutlinePoint } from "./outline";
export * from "./recorder";
export { isUnderWay, type LiveRide, type RideChoice } from "./rideState";
export * from "./sampleRide";
export * from "./warnings";
