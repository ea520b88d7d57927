export * from "./calendar";
export * from "./queries";
export * from "./records";
export * from "./rules";
