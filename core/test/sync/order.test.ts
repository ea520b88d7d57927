import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { routeFromPoints } from "../../src/routes";
import { countOwed } from "../../src/sync";
import { syncWorld } from "../support/syncing";
import { rollingTrack } from "../support/trips";

test("a route too large for the connection holds up no ride", async () => {
  const { newPhone, server } = syncWorld();
  const phone = await newPhone();
  const route = routeFromPoints(rollingTrack(9000), {
    name: "Tour",
    ascentM: null,
  });
  await phone.store.write((writer) =>
    writer.create("route", randomUUID(), route),
  );
  await phone.save();
  phone.carry = (request) =>
    request.body?.length > 5000
      ? Promise.reject(new Error("reset"))
      : server.transport(request);
  await expect(phone.sync()).rejects.toMatchObject({ kind: "outage" });
  expect(await countOwed(phone.store)).toMatchObject({
    pendingRides: 0,
    pendingChanges: 1,
  });
});
