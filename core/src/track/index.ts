export * from "./codec";
export { DamagedTrackError } from "./columns";
export { blankPoint, toTrackPoint, type TrackPoint } from "./point";
