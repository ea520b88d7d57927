import { Refusal } from "@ride-tracker/core/contract";
import { createTransport } from "nodemailer";
import type { Config } from "../config/config";

// Shorter than the app waits for a reply.
const TIMEOUT_MS = 10_000;

export async function sendMail(
  { url, from, requireTLS }: NonNullable<Config["smtp"]>,
  mail: { to: string; subject: string; text: string },
): Promise<void> {
  const transport = createTransport({
    url,
    requireTLS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  try {
    await transport.sendMail({ from, ...mail });
  } catch (cause) {
    throw Object.assign(
      new Refusal(
        502,
        "mail_failed",
        "The email could not be sent. Check the address and try again.",
      ),
      { cause },
    );
  }
}
