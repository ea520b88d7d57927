import type { SocialStart } from "@ride-tracker/core/contract";
import { errors, jwtVerify, SignJWT } from "jose";
import type { Context } from "../context";

type Signer = Pick<Context, "secret" | "now">;

/** What each kind of token says. A token of one kind is never accepted as another. */
export interface Claims {
  access: { sid: string; proof: string };
  refresh: { sid: string; key: string; generation: number };
  /** The `state` of a sign-in at a provider. */
  attempt: SocialStart & { provider: string; nonce: string; startedAt: number };
  /** What the provider sent the browser back with. */
  handOff: { attempt: Claims["attempt"]; answer: string };
}

export function signToken<Kind extends keyof Claims>(
  { secret, now }: Signer,
  kind: Kind,
  claims: Claims[Kind],
  lifetimeMs?: number,
): Promise<string> {
  const token = new SignJWT({ ...claims })
    .setProtectedHeader({ alg: "HS256" })
    .setAudience(kind);
  if (lifetimeMs) token.setExpirationTime(new Date(now() + lifetimeMs));
  return token.sign(Buffer.from(secret));
}

/** `undefined` for a token that is forged, expired or of another kind. */
export async function readToken<Kind extends keyof Claims>(
  { secret, now }: Signer,
  kind: Kind,
  token: string,
): Promise<Claims[Kind] | undefined> {
  try {
    const options = {
      algorithms: ["HS256"],
      audience: kind,
      currentDate: new Date(now()),
    };
    return (await jwtVerify<Claims[Kind]>(token, Buffer.from(secret), options))
      .payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
