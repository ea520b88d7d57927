import {
  APP_RETURN_URL,
  Refusal,
  WEB_RETURN_PATH,
  type Session,
  type SocialRequest,
  type SocialStart,
} from "@ride-tracker/core/contract";
import type { ProviderConfig } from "../config/providers";
import type { Context } from "../context";
import { findIdentityUser, linkIdentity } from "../repository/identities";
import { keyedHash, randomToken, sha256 } from "../security/hashing";
import { authorizationUrl, identify, type Binding } from "../security/openId";
import { isFirstUse } from "../security/rateLimit";
import { readToken, signToken, type Claims } from "../security/tokens";
import { signInAs, startSession } from "./sessions";

const ATTEMPT_LIFETIME_SEC = 15 * 60;

const refused = (): Refusal =>
  new Refusal(
    400,
    "social_failed",
    "That sign-in did not work. Start it again.",
  );

function providerNamed({ config }: Context, id: string): ProviderConfig {
  const provider = config.providers.find((provider) => provider.id === id);
  if (!provider)
    throw new Refusal(
      404,
      "not_found",
      "This server has no such sign-in provider.",
    );
  return provider;
}

function bindingOf(
  { secret, publicUrl }: Context,
  { provider, nonce }: Claims["attempt"],
): Binding {
  return {
    // One address per provider, so that none can answer in another's name.
    redirectUri: `${publicUrl()}/auth/social/${provider}/callback`,
    nonce,
    codeVerifier: keyedHash(secret, "pkce", nonce),
  };
}

/** A request chooses between two fixed addresses, and can name none of its own. */
export function returnUrl(
  { publicUrl }: Context,
  { returnTo }: SocialStart,
): string {
  return returnTo === "app" ? APP_RETURN_URL : publicUrl() + WEB_RETURN_PATH;
}

/** The provider's page that the browser goes to. */
export async function beginAttempt(
  context: Context,
  provider: string,
  start: SocialStart,
): Promise<string> {
  const attempt = {
    ...start,
    provider,
    nonce: randomToken(),
    startedAt: context.now(),
  };
  const state = await signToken(context, "attempt", attempt);
  return authorizationUrl(
    providerNamed(context, provider),
    bindingOf(context, attempt),
    state,
  );
}

/** The link that takes the provider's answer, sealed, from the browser back to the app. */
export async function handOff(
  context: Context,
  provider: string,
  { state, ...answer }: Record<string, string>,
): Promise<string> {
  const attempt = await readToken(context, "attempt", state);
  if (attempt?.provider !== provider) throw refused();
  const back = returnUrl(context, attempt);
  if (answer.error)
    return `${back}?error=${answer.error === "access_denied" ? "cancelled" : "social_failed"}`;
  const token = await signToken(context, "handOff", {
    attempt,
    answer: new URLSearchParams(answer).toString(),
  });
  return `${back}?token=${token}`;
}

async function openHandOff(
  context: Context,
  { token, verifier }: SocialRequest,
): Promise<Claims["handOff"]> {
  const sealed = await readToken(context, "handOff", token);
  // Any app can claim a deep link, but only the one that began has the verifier.
  if (sealed?.attempt.challenge !== sha256(verifier)) throw refused();
  const { startedAt, nonce } = sealed.attempt;
  if (context.now() >= startedAt + ATTEMPT_LIFETIME_SEC * 1000) throw refused();
  if (!(await isFirstUse(context, nonce, ATTEMPT_LIFETIME_SEC)))
    throw refused();
  return sealed;
}

export async function completeAttempt(
  context: Context,
  request: SocialRequest,
): Promise<Session> {
  const { attempt, answer } = await openHandOff(context, request);
  const { identity, verifiedEmail } = await identify(
    providerNamed(context, attempt.provider),
    bindingOf(context, attempt),
    answer,
  ).catch((cause) => {
    throw Object.assign(refused(), { cause });
  });
  const userId = await findIdentityUser(context.db, identity);
  if (userId) return startSession(context, userId);
  // Not even a new account: the address's real owner would later sign in to it.
  if (!verifiedEmail)
    throw new Refusal(
      403,
      "email_unverified",
      "The provider has not verified this email address.",
    );
  const session = await signInAs(context, verifiedEmail);
  await linkIdentity(context.db, identity, session.user.id);
  return session;
}
