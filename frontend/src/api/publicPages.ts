import { ApiFailure, type Call } from "@ride-tracker/core/api";
import {
  profilePath,
  publicProfileSchema,
  ridePath,
  sharedRideSchema,
  type PublicProfile,
  type SharedRide,
} from "@ride-tracker/core/contract";
import type { z } from "zod";
import { publicApi } from "./client";

/** `null` for what is private, deleted or unknown. */
async function getPublic<T>(
  call: Pick<Call, "path" | "query">,
  schema: z.ZodType<T>,
): Promise<T | null> {
  try {
    return await publicApi.json({ method: "GET", ...call }, schema);
  } catch (error) {
    if (error instanceof ApiFailure && error.code === "not_found") return null;
    throw error;
  }
}

export function getPublicProfile(
  name: string,
  page: number,
): Promise<PublicProfile | null> {
  return getPublic(
    { path: profilePath(encodeURIComponent(name)), query: { page } },
    publicProfileSchema,
  );
}

export function getSharedRide(id: string): Promise<SharedRide | null> {
  return getPublic(
    { path: ridePath(encodeURIComponent(id)) },
    sharedRideSchema,
  );
}
