import {
  Refusal,
  type Language,
  type Session,
} from "@ride-tracker/core/contract";
import { MINUTE_MS } from "@ride-tracker/core/time";
import { randomInt } from "node:crypto";
import type { Context } from "../context";
import { translatorFor } from "../i18n";
import { deleteCodes, insertCode, spendTry } from "../repository/signInCodes";
import { keyedHash } from "../security/hashing";
import { resetLimit, checkLimit, type RateLimit } from "../security/rateLimit";
import { sendMail } from "./mail";
import { checkMaySignIn, signInAs } from "./sessions";

const CODE_LIFETIME_MIN = 10;
const TRIES_PER_CODE = 5;
const MAILS_PER_NETWORK: RateLimit = {
  name: "mails",
  max: 60,
  windowSec: 3600,
};
const CODES_PER_ADDRESS: RateLimit[] = [
  { name: "codes", max: 5, windowSec: 600 },
  { name: "codes-daily", max: 20, windowSec: 86_400 },
];

const hashOf = ({ secret }: Context, email: string, code: string): string =>
  keyedHash(secret, "code", email, code);

/** Earlier codes stay good, since mail can arrive out of order. */
export async function sendCode(
  context: Context,
  request: { email: string; language: Language; network: string },
): Promise<void> {
  const { email, language, network } = request;
  const { smtp } = context.config;
  await checkMaySignIn(context, email);
  if (smtp) await checkLimit(context, MAILS_PER_NETWORK, network);
  for (const limit of CODES_PER_ADDRESS)
    await checkLimit(context, limit, email);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const expiresAt = new Date(context.now() + CODE_LIFETIME_MIN * MINUTE_MS);
  await insertCode(context.db, email, hashOf(context, email, code), expiresAt);
  if (!smtp) return console.log(`Sign-in code: ${code}`);
  const t = translatorFor(language);
  await sendMail(smtp, {
    to: email,
    subject: t("codeMail.subject", { code }),
    text: t("codeMail.text", { code, minutes: CODE_LIFETIME_MIN }),
  });
}

export async function verifyCode(
  context: Context,
  email: string,
  code: string,
): Promise<Session> {
  const { db, now } = context;
  const hash = hashOf(context, email, code);
  const live = await spendTry(db, email, TRIES_PER_CODE, new Date(now()));
  if (live.length === 0)
    throw new Refusal(
      400,
      "code_expired",
      "That code has expired or was tried too often. Ask for a new one.",
    );
  if (!live.includes(hash) || !(await deleteCodes(db, email)).includes(hash))
    throw new Refusal(400, "wrong_code", "That code is not right.");
  for (const limit of CODES_PER_ADDRESS)
    await resetLimit(context, limit, email);
  return signInAs(context, email);
}
