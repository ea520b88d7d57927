export * from "./recordingHold";
export * from "./session";
export { earlierAccounts, type LocalAccount } from "./stores";
