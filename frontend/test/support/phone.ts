import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** What a phone keeps between launches, so it lives outside the module registry. */
export const phone = (globalThis.testPhone ??= {
  folder: mkdtempSync(join(tmpdir(), "ride-phone-")),
  connections: new Set(),
  secrets: new Map(),
  keychainLocked: false,
  /** By id, shown or still to come. */
  notifications: new Map(),
  /** Called before each SQL statement with its file and text; may throw. */
  beforeSql: null,
  // A native module can be loaded only once.
  Sqlite: require("better-sqlite3"),
});

export function phoneFile(name) {
  return join(phone.folder, name);
}

export function phoneFiles() {
  return readdirSync(phone.folder).filter((name) => name.endsWith(".db"));
}

/** The titles of the notifications that the rider can see by now. */
export function shownNotifications() {
  return [...phone.notifications.values()]
    .filter(({ dueAt }) => dueAt <= Date.now())
    .map(({ title }) => title);
}

function closeConnections() {
  for (const connection of phone.connections) connection.close();
  phone.connections.clear();
}

/** Ends the app's process: modules required after this start afresh. */
export function relaunch() {
  closeConnections();
  jest.resetModules();
}

export function factoryReset() {
  relaunch();
  for (const name of readdirSync(phone.folder)) rmSync(phoneFile(name));
  phone.secrets.clear();
  phone.notifications.clear();
  phone.keychainLocked = false;
  phone.beforeSql = null;
}

export function disposeOfPhone() {
  closeConnections();
  rmSync(phone.folder, { recursive: true });
}
