export { HIDDEN_RADIUS_M, hiddenCenter } from "./circles";
export * from "./figures";
export * from "./visibleLines";
