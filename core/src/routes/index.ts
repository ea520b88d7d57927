export * from "./fromPoints";
export * from "./list";
