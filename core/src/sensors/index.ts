export * from "./feed";
export * from "./hub";
export * from "./packets";
export * from "./pairing";
export * from "./radio";
