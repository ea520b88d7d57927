export * from "./fromPoints";
export * from "./heights";
export * from "./list";
export * from "./plan";
export * from "./shortfall";
