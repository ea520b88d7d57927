export * from "./lock";
export * from "./sentences";
