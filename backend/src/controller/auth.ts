import {
  codeRequestSchema,
  refreshRequestSchema,
  sessionSchema,
  tokensSchema,
  verifyRequestSchema,
} from "@ride-tracker/core/contract";
import { z } from "zod";
import type { Context } from "../context";
import { preferredLanguage } from "../i18n";
import { networkOf } from "../security/rateLimit";
import { sendCode, verifyCode } from "../service/emailSignIn";
import { endSession, refreshSession } from "../service/sessions";
import type { App } from "./types";

export const SIGN_IN_ROUTE = {
  bodyLimit: 16 * 1024,
  config: {
    public: true,
    rate: { name: "auth", max: 1200, windowSec: 60 },
  },
};

export function authController(app: App, context: Context): void {
  app.post(
    "/auth/code",
    {
      ...SIGN_IN_ROUTE,
      schema: {
        summary: "Sends a six-digit sign-in code to an email address.",
        body: codeRequestSchema,
        response: { 200: z.object({ sent: z.literal(true) }) },
      },
    },
    async ({ body, headers, ip }) => {
      const language =
        body.language ?? preferredLanguage(headers["accept-language"]);
      await sendCode(context, {
        email: body.email,
        language,
        network: networkOf(ip),
      });
      return { sent: true as const };
    },
  );

  app.post(
    "/auth/verify",
    {
      ...SIGN_IN_ROUTE,
      schema: {
        summary:
          "Trades a code for a session, creating the account on first use.",
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => verifyCode(context, body.email, body.code),
  );

  app.post(
    "/auth/refresh",
    {
      ...SIGN_IN_ROUTE,
      schema: {
        summary:
          "Trades a refresh token for new tokens. The old one works until the new one is used.",
        body: refreshRequestSchema,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post(
    "/auth/sign-out",
    {
      ...SIGN_IN_ROUTE,
      schema: {
        summary: "Ends the session that a refresh token belongs to.",
        body: refreshRequestSchema,
        response: { 200: z.object({ signedOut: z.literal(true) }) },
      },
    },
    async ({ body }) => {
      await endSession(context, body.refreshToken);
      return { signedOut: true as const };
    },
  );
}
