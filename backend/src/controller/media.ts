import multipart from "@fastify/multipart";
import {
  MEDIA_MAX_BYTES,
  mediaReplySchema,
  Refusal,
  uuid,
} from "@ride-tracker/core/contract";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Context } from "../context";
import { notFound } from "../http/errors";
import { deleteMedia, findMedia } from "../repository/media";
import { callerOf } from "../security/guard";
import { storeMedia } from "../service/media";
import type { App } from "./types";

const FORM_MAX_BYTES = MEDIA_MAX_BYTES + 64 * 1024;
const params = z.object({ id: uuid });
const rate = { name: "media", max: 300, windowSec: 60 };

const tooLarge = (): Refusal =>
  new Refusal(
    413,
    "too_large",
    `An image may be at most ${MEDIA_MAX_BYTES / 2 ** 20} MB.`,
  );

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers["content-length"]) > FORM_MAX_BYTES)
    throw tooLarge();
  try {
    const part = await request.file();
    if (part) return await part.toBuffer();
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    )
      throw tooLarge();
  }
  throw new Refusal(
    400,
    "invalid_request",
    "The request must be a multipart form with one file.",
  );
}

/** In its caller's turn, like the sync routes. */
async function sendImage(
  { db, fairShare }: Context,
  reply: FastifyReply,
  match: Parameters<typeof findMedia>[1],
): Promise<Buffer> {
  const bytes = await fairShare.serve(callerOf(reply.request), "media", () =>
    findMedia(db, match),
  );
  if (!bytes) throw notFound();
  reply.type("image/jpeg");
  return bytes;
}

export async function mediaController(
  app: App,
  context: Context,
): Promise<void> {
  const { db } = context;
  await app.register(multipart, {
    limits: {
      fileSize: MEDIA_MAX_BYTES,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  });

  app.post(
    "/media",
    {
      config: { rate: { name: "uploads", max: 120, windowSec: 3600 } },
      bodyLimit: FORM_MAX_BYTES,
      schema: {
        summary: "Stores a poster or a background.",
        description:
          "The body is a multipart form with one JPEG, PNG or WebP file. It is stored as a JPEG without metadata. Only the account can fetch `url`, unless `shared` is true. It is deleted with the ride that `rideId` names.",
        querystring: z.object({
          shared: z.enum(["true", "false"]).optional(),
          rideId: uuid.optional(),
        }),
        response: { 200: mediaReplySchema },
      },
    },
    async (request) => {
      const { userId, query } = request;
      const upload = await readUpload(request);
      return context.fairShare.serve(userId, "media", () =>
        storeMedia(context, userId, upload, {
          shared: query.shared === "true",
          rideId: query.rideId,
        }),
      );
    },
  );

  app.get(
    "/media/:id",
    {
      config: { rate },
      schema: { summary: "One of the account's images, as a JPEG.", params },
    },
    async ({ userId, params }, reply) =>
      sendImage(context, reply, { id: params.id, user_id: userId }),
  );

  app.delete(
    "/media/:id",
    {
      config: { rate },
      schema: {
        summary: "Deletes one of the account's images, and so ends its link.",
        params,
        response: { 200: z.object({ deleted: z.literal(true) }) },
      },
    },
    async ({ userId, params }) => {
      if (!(await deleteMedia(db, userId, params.id))) throw notFound();
      return { deleted: true as const };
    },
  );

  app.get(
    "/p/:id",
    {
      config: { public: true, rate },
      schema: { summary: "An image that its owner shared, as a JPEG.", params },
    },
    async ({ params }, reply) =>
      sendImage(context, reply, { id: params.id, shared: true }),
  );
}
