export * from "./distance";
export * from "./simplify";
export * from "./direction";
