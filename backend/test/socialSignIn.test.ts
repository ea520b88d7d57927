import {
  decodeJwt,
  decodeProtectedHeader,
  generateKeyPair,
  SignJWT,
} from "jose";
import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import { randomToken, sha256 } from "../src/security/hashing";
import { backendForTests, dumpDatabase, refusalOf } from "./support/backend";
import { startProvider } from "./support/provider";

const provider = await startProvider();
afterAll(provider.stop);
const club = {
  id: "club",
  name: "Club",
  issuer: provider.issuer,
  clientId: "rides",
  clientSecret: "hush",
};
const broken = {
  ...club,
  id: "broken",
  name: "Broken",
  issuer: `${provider.issuer}/missing`,
};
const backend = backendForTests(() => ({ providers: [club, broken] }));

beforeEach(() => {
  backend.app.log.level = "silent";
  backend.clock.now += 60_000;
  provider.claims = {
    sub: randomUUID(),
    email: `${randomUUID()}@example.org`,
    email_verified: true,
  };
});

const begin = (query, id = "club") =>
  backend.request("GET", `/auth/social/${id}?${new URLSearchParams(query)}`);
const locationOf = (reply) => new URL(reply.headers.location);

/** Follows the redirects as a browser would, up to the link back into the app. */
async function visitProvider(extra = {}) {
  const verifier = randomToken();
  const page = locationOf(
    await begin({ challenge: sha256(verifier), returnTo: "app", ...extra }),
  );
  const callback = (await fetch(page, { redirect: "manual" })).headers.get(
    "location",
  );
  const link = locationOf(await backend.request("GET", callback));
  return {
    page,
    callback,
    link,
    proof: { token: link.searchParams.get("token"), verifier },
  };
}
const complete = (proof) => backend.request("POST", "/auth/social", proof);
const signIn = async () => complete((await visitProvider()).proof);

test("the providers are listed without their settings", async () => {
  expect(
    (await backend.request("GET", "/auth/providers")).json().providers,
  ).toEqual([
    { id: "club", name: "Club" },
    { id: "broken", name: "Broken" },
  ]);
});

test("the hand-off gives a session, and the same account after the email changes", async () => {
  const { page, link, proof } = await visitProvider();
  expect(page.searchParams.get("code_challenge_method")).toBe("S256");
  expect(link.href).toMatch(/^bikeridetracker:\/\/signed-in\?token=/);
  const { user, accessToken } = (await complete(proof)).json();
  const account = await backend.request("GET", "/account", undefined, {
    authorization: `Bearer ${accessToken}`,
  });
  expect(account.json().user.email).toBe(provider.claims.email);

  provider.claims.email = "moved@example.org";
  expect((await signIn()).json().user.id).toBe(user.id);
});

test("a verified email joins its account", async () => {
  const { user } = await backend.signIn("kept@example.org");
  provider.claims.email = "Kept@Example.org";
  expect((await signIn()).json().user.id).toBe(user.id);
});

test("the email may come from the provider's user info", async () => {
  const { sub } = provider.claims;
  provider.claims = { sub };
  provider.service.once("beforeUserinfo", (reply) => {
    reply.body = { sub, email: "info@example.org", email_verified: true };
  });
  expect((await signIn()).json().user.email).toBe("info@example.org");
});

test.each([
  { email: "kept@example.org", email_verified: false },
  { email: "kept@example.org", email_verified: "false" },
  { email: "new@example.org", email_verified: undefined },
  { email: "\u212Aept@example.org" },
])("%j neither joins nor creates an account", async (claims) => {
  Object.assign(provider.claims, claims);
  const before = await dumpDatabase(backend.db);
  expect(refusalOf(await signIn())).toBe("403 email_unverified");
  expect(await dumpDatabase(backend.db)).toMatchObject({
    users: before.users,
    identities: before.identities,
  });
});

test.each([
  { iss: "https://other.test" },
  { aud: "another-app" },
  { exp: 1_000_000_000 },
  { nonce: "other" },
])("an ID token with %j is refused", async (claims) => {
  Object.assign(provider.claims, claims);
  expect(refusalOf(await signIn())).toBe("400 social_failed");
});

test("an ID token signed with another key is refused", async () => {
  const { page, proof } = await visitProvider();
  const [{ kid }] = provider.service.issuer.keys.toJSON();
  const forged = await new SignJWT({
    ...provider.claims,
    iss: provider.issuer,
    aud: "rides",
    nonce: page.searchParams.get("nonce"),
  })
    .setProtectedHeader({ alg: "RS256", kid })
    .setIssuedAt()
    .setExpirationTime("1h")
    .sign((await generateKeyPair("RS256")).privateKey);
  let genuine;
  provider.service.once("beforeResponse", ({ body }) => {
    [genuine, body.id_token] = [body.id_token, forged];
  });
  expect(refusalOf(await complete(proof))).toBe("400 social_failed");
  expect(decodeProtectedHeader(genuine).kid).toBe(kid);
  expect(decodeJwt(genuine).nonce).toBe(decodeJwt(forged).nonce);
});

test("the link is useless without the verifier, and works once with it", async () => {
  const { page, proof } = await visitProvider();
  expect(refusalOf(await complete({ ...proof, verifier: randomToken() }))).toBe(
    "400 social_failed",
  );
  expect(
    refusalOf(await complete({ ...proof, verifier: sha256(proof.verifier) })),
  ).toBe("400 social_failed");
  expect((await complete(proof)).statusCode).toBe(200);
  // Even if the provider would honour its code again.
  provider.claims.nonce = page.searchParams.get("nonce");
  expect(refusalOf(await complete(proof))).toBe("400 social_failed");
});

test("an attempt expires", async () => {
  const { proof } = await visitProvider();
  backend.clock.now += 15 * 60_000;
  expect(refusalOf(await complete(proof))).toBe("400 social_failed");
});

test("the browser is sent back to the app and nowhere else", async () => {
  const { link, callback } = await visitProvider({
    returnTo: "web",
    redirect_uri: "https://other.test",
  });
  expect(link.origin + link.pathname).toBe("https://rides.test/auth/signed-in");
  expect(
    refusalOf(
      await begin({ challenge: sha256("x"), returnTo: "https://other.test" }),
    ),
  ).toBe("400 invalid_request");
  for (const changed of [
    callback.replace("state=", "state=x"),
    callback.replace("/club/", "/broken/"),
  ])
    expect(refusalOf(await backend.request("GET", changed))).toBe(
      "400 social_failed",
    );
});

test("a rider who declines, or a provider that is down, returns to the app with the reason", async () => {
  provider.service.once("beforeAuthorizeRedirect", ({ url }) =>
    url.searchParams.set("error", "access_denied"),
  );
  expect((await visitProvider()).link.search).toBe("?error=cancelled");
  const down = await begin(
    { challenge: sha256("x"), returnTo: "app" },
    "broken",
  );
  expect(down.headers.location).toBe(
    "bikeridetracker://signed-in?error=social_failed",
  );
});
