import { DAY_MS } from "@ride-tracker/core/time";
import { decodeJwt, UnsecuredJWT } from "jose";
import { expect, test } from "vitest";
import { signToken } from "../src/security/tokens";
import { doUpkeep } from "../src/service/upkeep";
import { backendForTests, dumpDatabase, refusalOf } from "./support/backend";

const backend = backendForTests();

const refresh = (refreshToken) =>
  backend.request("POST", "/auth/refresh", { refreshToken });
const renewed = async ({ refreshToken }) => {
  const reply = await refresh(refreshToken);
  expect(reply.statusCode).toBe(200);
  return reply.json();
};
const statusWith = async (token) =>
  (
    await backend.request("GET", "/account", undefined, {
      authorization: `Bearer ${token}`,
    })
  ).statusCode;

test("an access token lasts an hour, and the client then renews it", async () => {
  const rider = await backend.signIn();
  expect(await statusWith(rider.accessToken)).toBe(200);
  backend.clock.now += 60 * 60_000;
  expect(await statusWith(rider.accessToken)).toBe(401);
  expect(
    (await rider.api.send({ method: "GET", path: "/account" })).status,
  ).toBe(200);
});

test("a refresh token dies once its successor is used", async () => {
  const first = await backend.signIn();
  const second = await renewed(first);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  const third = await renewed(second);
  expect(refusalOf(await refresh(first.refreshToken))).toBe(
    "401 session_ended",
  );
  await renewed(third);
});

test("replies lost week after week sign nobody out", async () => {
  const rider = await backend.signIn();
  for (let week = 0; week < 5; week++) {
    await renewed(rider);
    backend.clock.now += 7 * DAY_MS;
  }
  expect(
    await statusWith((await renewed(await renewed(rider))).accessToken),
  ).toBe(200);
});

test("a token that rotated after a backup works on the restored server", async () => {
  const rider = await backend.signIn();
  const backup = await backend.db.selectFrom("sessions").selectAll().execute();
  const later = await renewed(await renewed(await renewed(rider)));
  await backend.db.deleteFrom("sessions").execute();
  await backend.db.insertInto("sessions").values(backup).execute();
  expect(await statusWith((await renewed(later)).accessToken)).toBe(200);
});

test("a session ends after a year without use, and its row goes", async () => {
  const [idle, active] = [await backend.signIn(), await backend.signIn()];
  backend.clock.now += 200 * DAY_MS;
  const kept = await renewed(active);
  backend.clock.now += 200 * DAY_MS;
  expect(refusalOf(await refresh(idle.refreshToken))).toBe("401 session_ended");
  await doUpkeep(backend.context);
  expect((await dumpDatabase(backend.db)).sessions).toHaveLength(1);
  await renewed(kept);
});

test("signing out ends both tokens of that phone, and no other phone's", async () => {
  const phone = await backend.signIn("two@example.org");
  const other = await backend.signIn("two@example.org");
  await backend.request("POST", "/auth/sign-out", {
    refreshToken: phone.refreshToken,
  });
  expect(await statusWith(phone.accessToken)).toBe(401);
  expect(refusalOf(await refresh(phone.refreshToken))).toBe(
    "401 session_ended",
  );
  expect(await statusWith(other.accessToken)).toBe(200);
});

test("only this server's tokens of the right kind are accepted", async () => {
  const { accessToken, refreshToken } = await backend.signIn();
  const claims = decodeJwt(accessToken);
  const foreign = await signToken(
    { ...backend.context, secret: "x".repeat(32) },
    "access",
    claims,
  );
  for (const token of [
    refreshToken,
    foreign,
    new UnsecuredJWT(claims).encode(),
    "nonsense",
  ])
    expect(await statusWith(token)).toBe(401);
  for (const token of [accessToken, "nonsense", ""])
    expect(refusalOf(await refresh(token))).toBe("401 session_ended");
});

test("a backup, secret included, is not enough to make a token", async () => {
  const { user, accessToken, refreshToken } = await backend.signIn();
  const stored = JSON.stringify(await dumpDatabase(backend.db));
  expect(stored).not.toContain(decodeJwt(refreshToken).key);
  expect(stored).not.toContain(decodeJwt(accessToken).proof);
  const { id: sid, key_hash } = await backend.db
    .selectFrom("sessions")
    .selectAll()
    .where("user_id", "=", user.id)
    .executeTakeFirst();
  expect(
    await statusWith(
      await signToken(backend.context, "access", { sid, proof: key_hash }),
    ),
  ).toBe(401);
  const made = await signToken(backend.context, "refresh", {
    sid,
    key: key_hash,
    generation: 9,
  });
  expect(refusalOf(await refresh(made))).toBe("401 session_ended");
});
