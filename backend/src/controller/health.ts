import { z } from "zod";
import type { Context } from "../context";
import { ping } from "../repository/server";
import type { App } from "./types";

export function healthController(app: App, { db }: Context): void {
  app.get(
    "/health",
    {
      config: { public: true },
      schema: {
        summary: "Answers 200 when the server and its database are ready.",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await ping(db);
      return { status: "ok" as const };
    },
  );
}
