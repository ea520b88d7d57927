export * from "./api";
export * from "./repository";
