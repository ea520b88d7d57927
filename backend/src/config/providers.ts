import { z } from "zod";
import { parseSettings, type Variables } from "./settings";

/** An OpenID Connect provider. */
export interface ProviderConfig {
  id: string;
  /** Shown on its button. */
  name: string;
  issuer: string;
  clientId: string;
  clientSecret?: string;
}

const providerSchema = z.object({
  ISSUER: z
    .string("is missing")
    .regex(
      /^(https:\/\/\S+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/\S*)?)$/,
      "must be an https:// address",
    ),
  CLIENT_ID: z.string("is missing"),
  CLIENT_SECRET: z.string().optional(),
  NAME: z.string("is missing"),
});

/** One provider for each `OIDC_<ID>_ISSUER`. */
export function readProviders(env: Variables): ProviderConfig[] {
  return Object.keys(env)
    .sort()
    .flatMap((variable) => {
      const id = /^OIDC_(\w+)_ISSUER$/.exec(variable)?.[1];
      if (!id || !env[variable]) return [];
      const settings = parseSettings(providerSchema, env, `OIDC_${id}_`);
      return {
        id: id.toLowerCase(),
        name: settings.NAME,
        issuer: settings.ISSUER,
        clientId: settings.CLIENT_ID,
        clientSecret: settings.CLIENT_SECRET,
      };
    });
}
