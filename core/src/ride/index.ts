export * from "./cadence";
export { ascentOf } from "./climb";
export * from "./figures";
export {
  filterJumps,
  flushJumpFilter,
  startJumpFilter,
  withoutFalseStart,
  type JumpFilterState,
} from "./jumps";
export { addPoint, startMetrics, type MetricsState } from "./metrics";
export { breaksIn, forEachRiddenStep, type SkippedGaps } from "./motion";
export * from "./partOfDay";
export * from "./series";
export * from "./units";
export * from "./zones";
