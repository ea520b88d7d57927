export * from "./kept";
export * from "./metrics";
export * from "./trackPath";
