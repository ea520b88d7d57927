export * from "./database";
export * from "./rideFiles";
export * from "./rows";
export * from "./settings";
export { replaceRows } from "./statements";
export * from "./store";
export * from "./writer";
