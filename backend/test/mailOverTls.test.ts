import {
  temporaryDir,
  temporaryFile,
} from "@ride-tracker/core/testing/folders";
import { generate } from "selfsigned";
import { expect, onTestFinished, test } from "vitest";
import { sendMail } from "../src/service/mail";
import { startMailbox } from "./support/mailbox";
import { startServer } from "./support/serverProcess";

const { private: key, cert } = generate(
  [{ name: "commonName", value: "mail" }],
  {
    keySize: 2048,
    algorithm: "sha256",
    extensions: [
      { name: "basicConstraints", cA: true },
      { name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] },
    ],
  },
);

async function mailboxAt(scheme) {
  const mailbox = await startMailbox({
    key,
    cert,
    secure: scheme === "smtps",
    disabledCommands: [],
    allowInsecureAuth: false,
  });
  onTestFinished(mailbox.close);
  return { ...mailbox, url: mailbox.smtp.url.replace("smtp", scheme) };
}

test.each(["smtps", "smtp"])(
  "a code goes out encrypted over %s",
  async (scheme) => {
    const { url, smtp, mails } = await mailboxAt(scheme);
    const { post } = await startServer({
      DATA_DIR: temporaryDir(),
      SMTP_URL: url,
      MAIL_FROM: smtp.from,
      NODE_EXTRA_CA_CERTS: temporaryFile("authority.pem", cert),
    });
    const ask = async (email) => (await post("/auth/code", { email })).status;
    expect([
      await ask("a@example.org"),
      await ask("bounce@example.org"),
    ]).toEqual([200, 502]);
    expect(mails).toMatchObject([{ to: ["a@example.org"], secure: true }]);
  },
);

test.each(["smtps", "smtp"])(
  "nothing goes to an unknown certificate over %s",
  async (scheme) => {
    const { url, smtp, mails } = await mailboxAt(scheme);
    const mail = { to: "a@example.org", subject: "Code", text: "123456" };
    await expect(
      sendMail({ ...smtp, url, requireTLS: true }, mail),
    ).rejects.toMatchObject({
      code: "mail_failed",
      cause: { message: expect.stringMatching(/self.signed/) },
    });
    expect(mails).toEqual([]);
  },
);
