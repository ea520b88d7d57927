import {
  providersSchema,
  sessionSchema,
  socialRequestSchema,
  socialStartSchema,
  WEB_RETURN_PATH,
} from "@ride-tracker/core/contract";
import { z } from "zod";
import type { Context } from "../context";
import { notFound } from "../http/errors";
import { sendPage, wantsPage } from "../http/webPage";
import {
  beginAttempt,
  completeAttempt,
  handOff,
  returnUrl,
} from "../service/socialSignIn";
import { SIGN_IN_ROUTE } from "./auth";
import type { App } from "./types";

// Lower than for other sign-in routes, because these call the provider.
const config = {
  public: true,
  rate: { name: "social", max: 60, windowSec: 60 },
};
const params = z.object({ provider: z.string() });

export function socialSignInController(app: App, context: Context): void {
  app.get(
    "/auth/providers",
    {
      config: { public: true },
      schema: {
        summary: "The sign-in providers that this server offers.",
        response: { 200: providersSchema },
      },
    },
    async () => ({
      providers: context.config.providers.map(({ id, name }) => ({ id, name })),
    }),
  );

  app.get(
    "/auth/social/:provider",
    {
      config,
      schema: {
        summary: "Redirects the browser to a provider's sign-in page.",
        description:
          "`challenge` is the SHA-256, in hex, of a random verifier that the app keeps.",
        params,
        querystring: socialStartSchema,
      },
    },
    async ({ params, query, log }, reply) => {
      const next = await beginAttempt(context, params.provider, query).catch(
        (error) => {
          log.error(error);
          return `${returnUrl(context, query)}?error=social_failed`;
        },
      );
      return reply.redirect(next);
    },
  );

  app.get(
    "/auth/social/:provider/callback",
    {
      config,
      schema: {
        summary:
          "Where a provider returns to. Redirects to the app with a `token` or an `error`.",
        params,
        querystring: z.object({
          state: z.string(),
          code: z.string().optional(),
          iss: z.string().optional(),
          error: z.string().optional(),
        }),
      },
    },
    async ({ params, query }, reply) =>
      reply.redirect(await handOff(context, params.provider, query)),
  );

  app.get(
    WEB_RETURN_PATH,
    {
      config: { public: true },
      schema: {
        summary: "The page that passes the `token` to the web app's window.",
      },
    },
    async (request, reply) => {
      if (!wantsPage(request, context.config)) throw notFound();
      return sendPage(reply, context.config);
    },
  );

  app.post(
    "/auth/social",
    {
      ...SIGN_IN_ROUTE,
      config,
      schema: {
        summary:
          "Trades the hand-off's token and the app's verifier for a session.",
        body: socialRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => completeAttempt(context, body),
  );
}
