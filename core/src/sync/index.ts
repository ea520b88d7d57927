export * from "./backoff";
export * from "./carryOver";
export { isGone, loadRideOriginal, loadRideTrack } from "./download";
export {
  countUnsent,
  countStillPublic,
  firstFailed,
  type UnsentCounts,
} from "./outbox";
export * from "./pass";
export { hasPulled } from "./pull";
export * from "./queue";
export * from "./upload";
