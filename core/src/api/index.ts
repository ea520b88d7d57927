export * from "./client";
export { ApiFailure, badReply } from "./failure";
export * from "./transport";
