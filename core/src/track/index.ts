export * from "./codec";
export { DamagedTrackError } from "./columns";
export { toTrackPoint, type RawPoint, type TrackPoint } from "./point";
