import {
  accountDetailsSchema,
  handleRequestSchema,
} from "@ride-tracker/core/contract";
import { z } from "zod";
import type { Context } from "../context";
import { deleteUser } from "../repository/users";
import { accountDetails, chooseHandle } from "../service/account";
import type { App } from "./types";

export function accountController(app: App, context: Context): void {
  app.get(
    "/account",
    {
      config: { rateLimit: { name: "account", max: 120, windowSec: 60 } },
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
      config: { rateLimit: { name: "handle", max: 30, windowSec: 3600 } },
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
