export * from "./style";
export * from "./tiles";
