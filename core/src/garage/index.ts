export * from "./figures";
export * from "./maintenance";
export * from "./odometer";
export * from "./queries";
export * from "./reminders";
export * from "./wear";
