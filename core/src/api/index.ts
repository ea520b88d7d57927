export * from "./client";
export { ApiFailure, badReply, type FailureKind } from "./failure";
export * from "./transport";
