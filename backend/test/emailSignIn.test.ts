import { sessionSchema } from "@ride-tracker/core/contract";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { preferredLanguage } from "../src/i18n";
import { sendMail } from "../src/service/mail";
import { backendForTests, dumpDatabase, refusalOf } from "./support/backend";
import { startMailbox } from "./support/mailbox";

const MINUTE = 60_000;
const mailbox = await startMailbox();
afterAll(mailbox.close);
const backend = backendForTests(() => ({ smtp: mailbox.smtp }));
beforeEach(() => void (backend.clock.now += 25 * 60 * MINUTE));

const ask = (email) => backend.request("POST", "/auth/code", { email });
const verify = (email, code) =>
  backend.request("POST", "/auth/verify", { email, code });
const codeFor = async (email) => {
  expect((await ask(email)).statusCode).toBe(200);
  return mailbox.lastCode();
};
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("a mailed code signs in, and is neither printed nor stored", async () => {
  const print = vi.spyOn(console, "log");
  const code = await codeFor("a@example.org");
  expect(mailbox.mails.at(-1).to).toEqual(["a@example.org"]);
  expect(mailbox.mails.at(-1).raw).toContain(`Subject: ${code} is your`);
  expect((await dumpDatabase(backend.db)).sign_in_codes.join()).not.toContain(
    code,
  );
  expect(print).not.toHaveBeenCalled();

  const { user } = sessionSchema.parse(
    (await verify("a@example.org", code)).json(),
  );
  expect(user).toMatchObject({ email: "a@example.org", hasProfile: false });
});

test("an address is one account whatever its case and spaces", async () => {
  const first = await verify(" B@Example.org", await codeFor("b@example.ORG "));
  const second = await verify("b@example.org", await codeFor("B@EXAMPLE.ORG"));
  expect(second.json().user.id).toBe(first.json().user.id);
});

test("a code works once, even when sent several times at once", async () => {
  const code = await codeFor("c@example.org");
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => verify("c@example.org", code)),
  );
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([
    200, 400, 400, 400,
  ]);
});

test("a code works only for its own address, and for ten minutes", async () => {
  await codeFor("e@example.org");
  const code = await codeFor("d@example.org");
  expect(refusalOf(await verify("e@example.org", code))).toBe("400 wrong_code");
  backend.clock.now += 10 * MINUTE;
  expect(refusalOf(await verify("d@example.org", code))).toBe(
    "400 code_expired",
  );
});

test("a code allows five tries, however they are timed", async () => {
  const code = await codeFor("f@example.org");
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () => verify("f@example.org", otherThan(code))),
  );
  expect(
    guesses.map(refusalOf).filter((refusal) => refusal === "400 wrong_code"),
  ).toHaveLength(5);
  expect(refusalOf(await verify("f@example.org", code))).toBe(
    "400 code_expired",
  );
  expect(
    (await verify("f@example.org", await codeFor("f@example.org"))).statusCode,
  ).toBe(200);
});

test("after three requests in a row the first code to arrive still works", async () => {
  const first = await codeFor("g@example.org");
  await codeFor("g@example.org");
  const last = await codeFor("g@example.org");
  expect((await verify("g@example.org", first)).statusCode).toBe(200);
  expect(refusalOf(await verify("g@example.org", last))).toBe(
    "400 code_expired",
  );
});

test("an address gets five codes in ten minutes and twenty in a day", async () => {
  for (let round = 0; round < 4; round++) {
    for (let n = 0; n < 5; n++) await codeFor("h@example.org");
    const refused = await ask("H@example.org");
    expect(refusalOf(refused)).toBe("429 rate_limited");
    expect(refused.headers["retry-after"]).toBe("600");
    backend.clock.now += 10 * MINUTE;
  }
  expect(refusalOf(await ask("h@example.org"))).toBe("429 rate_limited");
});

test("one network cannot have mail sent to any number of addresses", async () => {
  const replies = await Promise.all(
    Array.from({ length: 61 }, (_, n) => ask(`many${n}@example.org`)),
  );
  expect(replies.filter((reply) => reply.statusCode === 429)).toHaveLength(1);
});

test("mail that the SMTP server refuses is reported", async () => {
  backend.app.log.level = "silent";
  expect(refusalOf(await ask("bounce@example.org"))).toBe("502 mail_failed");
});

test("nothing is sent in the clear where encryption is required", async () => {
  const mail = { to: "i@example.org", subject: "Code", text: "123456" };
  await expect(
    sendMail({ ...mailbox.smtp, requireTLS: true }, mail),
  ).rejects.toMatchObject({ code: "mail_failed" });
  expect(mailbox.mails.flatMap(({ to }) => to)).not.toContain(mail.to);
});

test.each([
  "",
  "no-at",
  "a@example.org\r\nBcc: b@example.org",
  "a@example.org, b@example.org",
  7,
])("%j is not an address", async (email) =>
  expect(refusalOf(await ask(email))).toBe("400 invalid_request"),
);

test("the language is the first of ours that the request accepts", () => {
  expect(preferredLanguage("sv-SE, DE-ch;q=0.8, en;q=0.5")).toBe("de");
  expect(preferredLanguage("*")).toBe("en");
});

test("the mail is in the app's language, or else the request's", async () => {
  const email = "languages@example.org";
  const headers = { "accept-language": "nl-BE" };
  await backend.request(
    "POST",
    "/auth/code",
    { email, language: "de" },
    headers,
  );
  expect(mailbox.mails.at(-1).raw).toContain("Gib diesen Code");
  await backend.request("POST", "/auth/code", { email }, headers);
  expect(mailbox.mails.at(-1).raw).toContain("is je code");
});
