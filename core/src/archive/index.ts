export * from "./exportAll";
export * from "./importAll";
export type { FileSource } from "./source";
export type { Outcome, SkipReason } from "./outcome";
export { isZip } from "./zipReader";
