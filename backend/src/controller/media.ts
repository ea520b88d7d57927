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
import { bodyBudget } from "../http/bodyBudget";
import { notFound } from "../http/errors";
import { deleteMedia, findMedia } from "../repository/media";
import { storeMedia } from "../service/media";
import type { App } from "./types";

const FORM_MAX_BYTES = MEDIA_MAX_BYTES + 64 * 1024;
const params = z.object({ id: uuid });
const rateLimit = { name: "media", max: 300, windowSec: 60 };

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

function sendImage(
  reply: FastifyReply,
  bytes: Buffer | undefined,
): FastifyReply {
  if (!bytes) throw notFound();
  return reply.type("image/jpeg").send(bytes);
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
      config: { rateLimit: { name: "uploads", max: 120, windowSec: 3600 } },
      bodyLimit: FORM_MAX_BYTES,
      onRequest: bodyBudget(),
      schema: {
        summary: "Stores a poster or a background.",
        description:
          "The body is a multipart form with one JPEG, PNG or WebP file. It is stored as a JPEG without metadata. Only the account can fetch `url`, unless `shared` is true.",
        querystring: z.object({ shared: z.enum(["true", "false"]).optional() }),
        response: { 200: mediaReplySchema },
      },
    },
    async (request) =>
      storeMedia(
        context,
        request.userId,
        await readUpload(request),
        request.query.shared === "true",
      ),
  );

  app.get(
    "/media/:id",
    {
      config: { rateLimit },
      schema: { summary: "One of the account's images, as a JPEG.", params },
    },
    async ({ userId, params }, reply) =>
      sendImage(reply, await findMedia(db, { id: params.id, user_id: userId })),
  );

  app.delete(
    "/media/:id",
    {
      config: { rateLimit },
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
      config: { public: true, rateLimit },
      schema: { summary: "An image that its owner shared, as a JPEG.", params },
    },
    async ({ params }, reply) =>
      sendImage(reply, await findMedia(db, { id: params.id, shared: true })),
  );
}
