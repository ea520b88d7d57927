export * from "./codec";
export { DamagedTrackError } from "./columns";
export { blankPoint, roundPoint, toTrackPoint, type TrackPoint } from "./point";
