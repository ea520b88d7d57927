export { buildApp, type AppOptions } from "./app";
export { readConfig, type Config } from "./config/config";
export type { Context } from "./context";
export type { App } from "./controller/types";
export { openDatabase, openMemoryDatabase } from "./database/open";
export type { Db } from "./database/tables";
export { injectTransport } from "./http/injectTransport";
export { signInAs } from "./service/sessions";
