export * from "./backoff";
export * from "./carryOver";
export * from "./download";
export { countOwed, type OwedCounts } from "./outbox";
export * from "./pass";
export * from "./queue";
export * from "./upload";
