import {
  sessionSchema,
  type Language,
  type Session,
} from "@ride-tracker/core/contract";
import { z } from "zod";
import { publicApi } from "./client";

export async function requestCode(
  email: string,
  language: Language,
): Promise<void> {
  await publicApi.json(
    { method: "POST", path: "/auth/code", json: { email, language } },
    z.object({ sent: z.literal(true) }),
  );
}

export function verifyCode(email: string, code: string): Promise<Session> {
  return publicApi.json(
    { method: "POST", path: "/auth/verify", json: { email, code } },
    sessionSchema,
  );
}
