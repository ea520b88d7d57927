export * from "./list";
export * from "./sketch";
