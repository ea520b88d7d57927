import { z } from "zod";
import { instant, language, uuid } from "./values";

const email = z
  .string("required")
  .trim()
  .toLowerCase()
  .max(254, "tooLong")
  .pipe(z.email("notAnEmail"));

export const codeRequestSchema = z.object({
  email,
  language: language.optional(),
});

export const verifyRequestSchema = z.object({
  email,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, "notACode"),
});

export const userSchema = z.object({
  id: uuid,
  email: z.string(),
  createdAt: instant,
  /** False until a phone has finished onboarding and synced. */
  hasProfile: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(2000),
});

export const sessionSchema = tokensSchema.extend({ user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const providersSchema = z.object({
  providers: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type Provider = z.infer<typeof providersSchema>["providers"][number];

/** The only two places that the browser returns to after a provider's pages. */
export const APP_RETURN_URL = "bikeridetracker://signed-in";
export const WEB_RETURN_PATH = "/auth/signed-in";

export const socialStartSchema = z.object({
  /** The SHA-256, in hex, of a verifier that stays in the app. */
  challenge: z.string().regex(/^[0-9a-f]{64}$/),
  returnTo: z.enum(["app", "web"]),
});
export type SocialStart = z.infer<typeof socialStartSchema>;

export const socialRequestSchema = z.object({
  /** From the hand-off. Useless to whoever lacks the verifier. */
  token: z.string().max(12_000),
  verifier: z.string().min(32).max(128),
});
export type SocialRequest = z.infer<typeof socialRequestSchema>;
