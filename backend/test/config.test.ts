import { expect, test } from "vitest";
import { readConfig } from "../src";

const mail = { SMTP_URL: "smtps://mail.test", MAIL_FROM: "rides@example.org" };

test("by default the server is private and keeps its data outside the installed files", () => {
  const config = readConfig({ PORT: "", SMTP_URL: " " });
  expect(config).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    trustedProxies: ["127.0.0.1", "::1"],
    providers: [],
  });
  expect(config.dataDir).toMatch(/\.bike-ride-tracker$/);
  expect(config.secret).toBeUndefined();
});

test("a public server's settings are read", () => {
  const config = readConfig({
    ...mail,
    HOST: "0.0.0.0",
    PUBLIC_URL: "https://Rides.test/",
    TRUST_PROXY: "127.0.0.1, 10.0.0.0/8",
    OIDC_CLUB_ISSUER: "https://id.test",
    OIDC_CLUB_CLIENT_ID: "rides",
    OIDC_CLUB_NAME: "Club",
  });
  expect(config).toMatchObject({
    publicUrl: "https://rides.test",
    trustedProxies: ["127.0.0.1", "10.0.0.0/8"],
    providers: [
      {
        id: "club",
        name: "Club",
        issuer: "https://id.test",
        clientId: "rides",
      },
    ],
  });
});

test("mail to another machine must be encrypted unless the operator waives it", () => {
  const urls = [
    "smtp://mail.test:587",
    "smtp://127.0.0.1",
    "smtp://[::1]",
    "smtp://mail.test?requireTLS=false",
  ];
  expect(
    urls.map((SMTP_URL) => readConfig({ ...mail, SMTP_URL }).smtp.requireTLS),
  ).toEqual([true, false, false, false]);
});

test.each([
  [{ HOST: "0.0.0.0" }, "needs SMTP_URL"],
  [{ HOST: "::" }, "needs SMTP_URL"],
  [{ HOST: "127.0.0.1.rides.test" }, "needs SMTP_URL"],
  [{ HOST: "0.0.0.0", ...mail }, "needs PUBLIC_URL"],
  [{ SMTP_URL: "smtp://mail.test" }, "needs MAIL_FROM"],
  [{ PORT: "eighty" }, "PORT must be"],
  [{ PUBLIC_URL: "rides.test" }, "PUBLIC_URL must be"],
  [{ PUBLIC_URL: "https://rides.test/app" }, "PUBLIC_URL must be"],
  [{ SECRET: "short" }, "SECRET must have"],
  [{ DATABASE_URL: "mysql://db.test" }, "DATABASE_URL must"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY must"],
  [{ TRUST_PROXY: "1" }, "TRUST_PROXY must"],
  [{ TRUST_PROXY: "0.0.0.0/0" }, "TRUST_PROXY must"],
  [{ OIDC_CLUB_ISSUER: "http://id.test" }, "OIDC_CLUB_ISSUER must"],
  [{ OIDC_CLUB_ISSUER: "https://id.test" }, "OIDC_CLUB_CLIENT_ID is missing"],
])("%j is refused", (env, message) =>
  expect(() => readConfig(env)).toThrow(message),
);
