import {
  Refusal,
  type Session,
  type Tokens,
} from "@ride-tracker/core/contract";
import { DAY_MS, HOUR_MS } from "@ride-tracker/core/time";
import type { Context } from "../context";
import {
  advanceSession,
  deleteSession,
  findSessionUser,
  insertSession,
  type SessionRef,
} from "../repository/sessions";
import { findOrCreateUser, hasAccount, readAccount } from "../repository/users";
import { randomToken, sha256 } from "../security/hashing";
import { readToken, signToken, type Claims } from "../security/tokens";

const ACCESS_LIFETIME_MS = HOUR_MS;
const SESSION_IDLE_MS = 365 * DAY_MS;

// The refresh token holds a random key, the access token its hash, and the database the hash of
// that. So a backup, even with the server's secret in it, is not enough to make either token.
const keyHashOf = (key: string): string => sha256(sha256(key));
const sessionOf = ({ sid, key }: Claims["refresh"]): SessionRef => ({
  id: sid,
  keyHash: keyHashOf(key),
});

async function issueTokens(
  context: Context,
  { sid, key, generation }: Claims["refresh"],
): Promise<Tokens> {
  return {
    accessToken: await signToken(
      context,
      "access",
      { sid, proof: sha256(key) },
      ACCESS_LIFETIME_MS,
    ),
    refreshToken: await signToken(context, "refresh", { sid, key, generation }),
  };
}

export async function startSession(
  context: Context,
  userId: string,
): Promise<Session> {
  const { db, now } = context;
  const key = randomToken();
  const sid = await insertSession(
    db,
    userId,
    keyHashOf(key),
    new Date(now() + SESSION_IDLE_MS),
  );
  return {
    ...(await issueTokens(context, { sid, key, generation: 0 })),
    user: (await readAccount(db, userId)).user,
  };
}

/** An account that exists keeps working, whatever the list of allowed addresses says. */
export async function checkMaySignIn(
  { config: { allowedEmails }, db }: Context,
  email: string,
): Promise<void> {
  const domain = email.slice(email.lastIndexOf("@"));
  if (
    !allowedEmails ||
    allowedEmails.some((entry) => entry === email || entry === domain)
  )
    return;
  if (!(await hasAccount(db, email)))
    throw new Refusal(
      403,
      "sign_up_closed",
      "This server does not take new accounts for this address.",
    );
}

/** Signs in whoever has shown that `email` is theirs, creating the account the first time. */
export async function signInAs(
  context: Context,
  email: string,
): Promise<Session> {
  await checkMaySignIn(context, email);
  return startSession(
    context,
    await findOrCreateUser(context.db, email, new Date(context.now())),
  );
}

/**
 * A refresh token dies when its successor is used, not when that is sent, so lost replies cost
 * nothing. A generation that the database has never seen is good too: it was restored from a backup.
 */
export async function refreshSession(
  context: Context,
  refreshToken: string,
): Promise<Tokens> {
  const claims = await readToken(context, "refresh", refreshToken);
  const now = context.now();
  const advanced =
    claims &&
    (await advanceSession(context.db, sessionOf(claims), {
      generation: claims.generation,
      now: new Date(now),
      expiresAt: new Date(now + SESSION_IDLE_MS),
    }));
  if (!advanced)
    throw new Refusal(
      401,
      "session_ended",
      "This session has ended. Sign in again.",
    );
  return issueTokens(context, { ...claims, generation: claims.generation + 1 });
}

export async function endSession(
  context: Context,
  refreshToken: string,
): Promise<void> {
  const claims = await readToken(context, "refresh", refreshToken);
  if (claims) await deleteSession(context.db, sessionOf(claims));
}

export async function sessionOfAccessToken(
  context: Context,
  accessToken: string,
): Promise<{ userId: string; sessionId: string }> {
  const claims = await readToken(context, "access", accessToken);
  const userId =
    claims &&
    (await findSessionUser(context.db, {
      id: claims.sid,
      keyHash: sha256(claims.proof),
    }));
  if (userId) return { userId, sessionId: claims.sid };
  throw new Refusal(
    401,
    "unauthorized",
    "The access token is missing, has expired or was revoked.",
  );
}
