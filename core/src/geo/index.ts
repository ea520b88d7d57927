export * from "./distance";
export * from "./simplify";
