export * from "./list";
export * from "./ranges";
export * from "./saveAsRoute";
export * from "./sketch";
export * from "./splits";
export * from "./notes";
