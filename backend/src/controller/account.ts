import {
  accountDetailsSchema,
  handleRequestSchema,
  uuid,
} from "@ride-tracker/core/contract";
import { z } from "zod";
import type { Context } from "../context";
import { deleteOtherSessions } from "../repository/sessions";
import { deleteUser, wasDeleted } from "../repository/users";
import { accountDetails, chooseHandle } from "../service/account";
import type { App } from "./types";

const rate = { name: "account", max: 120, windowSec: 60 };

export function accountController(app: App, context: Context): void {
  app.get(
    "/account",
    {
      config: { rate },
      schema: {
        summary:
          "The signed-in account, its handle and the secret that places its hidden circles.",
        response: { 200: accountDetailsSchema },
      },
    },
    ({ userId }) => accountDetails(context, userId),
  );

  app.put(
    "/account/handle",
    {
      config: { rate: { name: "handle", max: 30, windowSec: 3600 } },
      schema: {
        summary:
          "Chooses the name in the profile's link, and frees the old one.",
        body: handleRequestSchema,
        response: { 200: accountDetailsSchema },
      },
    },
    ({ userId, body }) => chooseHandle(context, userId, body.handle),
  );

  app.delete(
    "/account/other-sessions",
    {
      config: { rate },
      schema: {
        summary: "Signs out every other phone of the account.",
        response: { 200: z.object({ ended: z.int() }) },
      },
    },
    async ({ userId, sessionId }) => ({
      ended: await deleteOtherSessions(context.db, userId, sessionId),
    }),
  );

  app.get(
    "/auth/accounts/:id",
    {
      config: { public: true, rate },
      schema: {
        summary:
          "Whether the account with this id was deleted. One that the server does not know was not.",
        params: z.object({ id: uuid }),
        response: { 200: z.object({ deleted: z.boolean() }) },
      },
    },
    async ({ params }) => ({
      deleted: await wasDeleted(context.db, params.id),
    }),
  );

  app.delete(
    "/account",
    {
      schema: {
        summary:
          "Deletes the account with all its records, files, sessions and links.",
        response: { 200: z.object({ deleted: z.literal(true) }) },
      },
    },
    async ({ userId }) => {
      await deleteUser(context.db, userId);
      return { deleted: true as const };
    },
  );
}
