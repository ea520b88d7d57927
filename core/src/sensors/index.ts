export * from "./feed";
export * from "./packets";
export * from "./radio";
