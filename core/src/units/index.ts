export * from "./convert";
export * from "./typedNumber";
