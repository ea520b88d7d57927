import { openSqlite } from "@ride-tracker/tools/sqlite";
import { randomUUID } from "node:crypto";
import { Store } from "../../src/store";

export function openTestStore({
  file = ":memory:",
  now = () => Date.now(),
} = {}) {
  return Store.open(openSqlite(file), { now, newId: randomUUID });
}
