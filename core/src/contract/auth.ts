import { z } from "zod";
import { instant, language, uuid } from "./values";

export const email = z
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
