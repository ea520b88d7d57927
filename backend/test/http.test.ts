import { temporaryDir } from "@ride-tracker/core/testing/folders";
import { sql } from "kysely";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { SIGN_IN_ROUTE } from "../src/controller/auth";
import { describeError } from "../src/http/errors";
import { networkOf } from "../src/security/rateLimit";
import { backendForTests, refusalOf, startBackend } from "./support/backend";
import { openTestDatabase } from "./support/database";

const backend = backendForTests();
const json = { "content-type": "application/json" };

describe("every failure has the error shape", () => {
  test.each([
    ["404 not_found", "GET", "/nothing"],
    ["400 invalid_request", "GET", "/%zz"],
    ["400 invalid_request", "POST", "/auth/code"],
    ["400 invalid_request", "POST", "/auth/code", "{", json],
    [
      "400 invalid_request",
      "POST",
      "/auth/code",
      "[".repeat(8000) + "]".repeat(8000),
      json,
    ],
    [
      "400 invalid_request",
      "POST",
      "/auth/code",
      gzipSync('{"email":"a@example.org"}'),
      { ...json, "content-encoding": "gzip" },
    ],
    ["413 too_large", "POST", "/auth/code", { email: "a".repeat(20_000) }],
    [
      "415 unsupported_type",
      "POST",
      "/auth/code",
      "<a/>",
      { "content-type": "text/xml" },
    ],
  ])("%s for %s %s", async (refusal, ...request) => {
    expect(refusalOf(await backend.request(...request))).toBe(refusal);
  });

  test("a schema's message is given in words", async () => {
    const reply = await backend.request("POST", "/auth/code", { email: "a" });
    expect(reply.json().error.message).toBe(
      "The request's body/email is not valid: not an email.",
    );
  });

  test("a fault inside is a 500 that gives nothing away, and never a 401", async () => {
    const database = await openTestDatabase();
    const broken = await startBackend(database.db);
    const rider = await broken.signIn();
    broken.app.log.level = "silent";
    await database.close();
    for (const reply of [
      await broken.request("GET", "/health"),
      await rider.request("GET", "/account"),
      await broken.request("POST", "/auth/refresh", {
        refreshToken: rider.refreshToken,
      }),
    ]) {
      expect(refusalOf(reply)).toBe("500 server_error");
      expect(reply.body).not.toContain("driver");
    }
  });
});

test("the log has a failed query's error and not its values", async () => {
  const error =
    await sql`INSERT INTO users (id, email) VALUES (NULL, ${"private@example.org"})`
      .execute(backend.db)
      .catch((error) => error);
  const logged = JSON.stringify(
    describeError(new Error("Outer", { cause: error })),
  );
  expect(logged).toContain("not-null constraint");
  expect(logged).not.toContain("private@example.org");
});

describe("rate limits", () => {
  const limit = SIGN_IN_ROUTE.config.rate;
  const statusFrom = async ({ app }, remoteAddress, forwardedFor) => {
    const headers = { "x-forwarded-for": forwardedFor };
    return (
      await app.inject({
        method: "POST",
        url: "/auth/sign-out",
        payload: { refreshToken: "" },
        remoteAddress,
        headers,
      })
    ).statusCode;
  };

  test("believe only a proxy on this machine", async () => {
    for (let count = 0; count < limit.max; count++)
      await statusFrom(backend, "192.0.2.7", "192.0.2.9");
    expect(await statusFrom(backend, "192.0.2.7", "192.0.2.8")).toBe(429);
    expect(await statusFrom(backend, "127.0.0.1", "192.0.2.8, 192.0.2.7")).toBe(
      429,
    );
    expect(await statusFrom(backend, "127.0.0.1", "192.0.2.8")).toBe(200);
    expect(
      await backend.db
        .selectFrom("rate_limits")
        .selectAll()
        .where("used", ">", 100)
        .execute(),
    ).toEqual([]);
  });

  test("count an IPv6 network as one caller", () => {
    expect(networkOf("2001:db8::1")).toBe(networkOf("2001:db8::ffff:2"));
    expect(networkOf("2001:db8:0:1::1")).not.toBe(networkOf("2001:db8::1"));
    expect(networkOf("::ffff:192.0.2.1")).toBe(networkOf("192.0.2.1"));
  });
});

test("the web app is told to offer simulated rides only without a public address", async () => {
  const webDir = temporaryDir();
  writeFileSync(join(webDir, "index.html"), "<html><head></head></html>");
  for (const publicUrl of [undefined, "https://rides.example.org"]) {
    const { request } = await startBackend(backend.db, { webDir, publicUrl });
    for (const path of ["/", "/index.html", "/app/trips"]) {
      const { body } = await request("GET", path);
      expect([path, body.includes('<meta name="simulator">')]).toEqual([
        path,
        !publicUrl,
      ]);
    }
  }
});

test("the web build is compressed, cached by name and fenced in", async () => {
  const parent = temporaryDir();
  const webDir = join(parent, "web");
  const script = `app-${"0a".repeat(16)}.js`;
  mkdirSync(webDir);
  writeFileSync(join(parent, "private.txt"), "private");
  writeFileSync(join(webDir, "index.html"), "<html></html>");
  writeFileSync(join(webDir, script), "run();".repeat(1000));
  const { request } = await startBackend(backend.db, { webDir });

  const page = await request("GET", "/");
  expect(page.headers["cache-control"]).toBe("no-cache");
  expect(page.headers["content-security-policy"]).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect((await request("GET", "/app/trips")).body).toBe(page.body);
  const bundle = await request("GET", `/${script}`, undefined, {
    "accept-encoding": "gzip",
  });
  expect(bundle.headers["cache-control"]).toContain("immutable");
  expect(gunzipSync(bundle.rawPayload).toString()).toBe("run();".repeat(1000));
  expect(refusalOf(await request("GET", "/missing.js"))).toBe("404 not_found");
  expect((await request("GET", "/..%2fprivate.txt")).body).not.toBe("private");
});
