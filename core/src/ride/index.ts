export * from "./figures";
export {
  filterJumps,
  flushJumpFilter,
  startJumpFilter,
  withoutFalseStart,
  type JumpFilterState,
} from "./jumps";
export { addPoint, startMetrics, type MetricsState } from "./metrics";
export * from "./units";
