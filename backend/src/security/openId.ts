import * as oidc from "openid-client";
import { z } from "zod";
import type { ProviderConfig } from "../config/providers";
import type { Identity } from "../repository/identities";

/** What ties a provider's answer to one attempt. */
export interface Binding {
  redirectUri: string;
  nonce: string;
  codeVerifier: string;
}

const TIMEOUT_SEC = 8;

// Checked before lower-casing, which would turn some other letters into ASCII ones.
const verifiedEmailSchema = z.object({
  email: z.email().toLowerCase(),
  email_verified: z.literal([true, "true"]),
});

function authenticateWith(secret: string | undefined): oidc.ClientAuth {
  if (!secret) return oidc.None();
  return (server, ...request) => {
    const takesPost =
      server.token_endpoint_auth_methods_supported?.includes(
        "client_secret_post",
      );
    return (takesPost ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(
      server,
      ...request,
    );
  };
}

function discover({
  issuer,
  clientId,
  clientSecret,
}: ProviderConfig): Promise<oidc.Configuration> {
  // The first makes the library check signatures; the settings allow `http:` on loopback only.
  const execute = [oidc.enableNonRepudiationChecks];
  if (issuer.startsWith("http:")) execute.push(oidc.allowInsecureRequests);
  return oidc.discovery(
    new URL(issuer),
    clientId,
    undefined,
    authenticateWith(clientSecret),
    { execute, timeout: TIMEOUT_SEC },
  );
}

export async function authorizationUrl(
  provider: ProviderConfig,
  binding: Binding,
  state: string,
): Promise<string> {
  const url = oidc.buildAuthorizationUrl(await discover(provider), {
    redirect_uri: binding.redirectUri,
    scope: "openid email",
    state,
    nonce: binding.nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(binding.codeVerifier),
    code_challenge_method: "S256",
  });
  return url.href;
}

/** Redeems the provider's code, checking the ID token's signature, issuer, audience, expiry and nonce. */
export async function identify(
  provider: ProviderConfig,
  binding: Binding,
  answer: string,
): Promise<{ identity: Identity; verifiedEmail?: string }> {
  const client = await discover(provider);
  const tokens = await oidc.authorizationCodeGrant(
    client,
    new URL(`${binding.redirectUri}?${answer}`),
    {
      pkceCodeVerifier: binding.codeVerifier,
      expectedNonce: binding.nonce,
    },
  );
  const idToken = tokens.claims()!;
  const asksForMore =
    idToken.email === undefined && client.serverMetadata().userinfo_endpoint;
  const claims = asksForMore
    ? await oidc.fetchUserInfo(client, tokens.access_token, idToken.sub)
    : idToken;
  return {
    identity: { issuer: idToken.iss, subject: idToken.sub },
    verifiedEmail: verifiedEmailSchema.safeParse(claims).data?.email,
  };
}
