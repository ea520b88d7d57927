import {
  profilePath,
  publicProfileSchema,
  ridePath,
  sharedRideSchema,
} from "@ride-tracker/core/contract";
import type { FastifyReply } from "fastify";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { Context } from "../context";
import { notFound } from "../http/errors";
import {
  pageLanguage,
  sendPage,
  wantsPage,
  type LinkPreview,
} from "../http/webPage";
import { translatorFor } from "../i18n";
import { callerOf } from "../security/guard";
import { readPublicProfile, readSharedRide } from "../service/publicPages";
import type { App } from "./types";

const config = {
  public: true,
  rate: { name: "pages", max: 300, windowSec: 60 },
};
const description =
  "A browser gets the web viewer, with link-preview tags, instead. Private, deleted and unknown are the same 404.";

export function publicPagesController(app: App, context: Context): void {
  async function answer<T>(
    reply: FastifyReply,
    read: () => Promise<T | undefined>,
    preview: (found: T, t: TFunction) => LinkPreview,
  ): Promise<T> {
    const { request } = reply;
    const found = await context.fairShare.serve(
      callerOf(request),
      "pages",
      read,
    );
    reply.header("vary", "accept, accept-language");
    if (!wantsPage(request, context.config)) {
      if (!found) throw notFound();
      return found;
    }
    const t = translatorFor(pageLanguage(request));
    return sendPage(
      reply.status(found ? 200 : 404),
      context.config,
      found && preview(found, t),
    );
  }

  app.get(
    "/u/:name",
    {
      config,
      schema: {
        summary: "A public profile with a page of its public rides.",
        description,
        params: z.object({ name: z.string() }),
        querystring: z.object({
          page: z.coerce.number().int().min(0).max(100_000).default(0),
        }),
        response: { 200: publicProfileSchema },
      },
    },
    async ({ params, query }, reply) =>
      answer(
        reply,
        () => readPublicProfile(context, params.name, query.page),
        (profile, t) => ({
          title: profile.displayName,
          description: t("preview.profile", {
            level: profile.level,
            km: profile.totalKm,
          }),
          url: context.publicUrl() + profilePath(profile.handle),
        }),
      ),
  );

  app.get(
    "/r/:id",
    {
      config,
      schema: {
        summary:
          "A public ride, with rounded figures and without its start and end.",
        description,
        params: z.object({ id: z.string() }),
        response: { 200: sharedRideSchema },
      },
    },
    async ({ params }, reply) =>
      answer(
        reply,
        () => readSharedRide(context, params.id),
        ({ id, name, distanceM, rider }, t) => ({
          title: name,
          description: t(rider ? "preview.rideBy" : "preview.ride", {
            context: distanceM === 0 ? "short" : undefined,
            km: distanceM / 1000,
            name: rider?.displayName,
          }),
          url: context.publicUrl() + ridePath(id),
        }),
      ),
  );
}
