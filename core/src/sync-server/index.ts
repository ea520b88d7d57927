export * from "./endpoints";
export * from "./repository";
export * from "./service";
export * from "./merge";
export * from "./range";
export * from "./uploads";
