import { ApiFailure, type ApiClient } from "@ride-tracker/core/api";
import {
  accountDetailsSchema,
  type AccountDetails,
} from "@ride-tracker/core/contract";
import { z } from "zod";
import { publicApi } from "./client";

export function getAccountDetails(api: ApiClient): Promise<AccountDetails> {
  return api.json({ method: "GET", path: "/account" }, accountDetailsSchema);
}

export function putHandle(
  api: ApiClient,
  handle: string,
): Promise<AccountDetails> {
  return api.json(
    { method: "PUT", path: "/account/handle", json: { handle } },
    accountDetailsSchema,
  );
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.json(
    { method: "DELETE", path: "/account" },
    z.object({ deleted: z.literal(true) }),
  );
}

/** Rejects if the server gives no answer. */
export async function wasAccountDeleted(id: string): Promise<boolean> {
  try {
    return (
      await publicApi.json(
        { method: "GET", path: `/auth/accounts/${id}` },
        z.object({ deleted: z.boolean() }),
      )
    ).deleted;
  } catch (error) {
    // A server of an earlier release refuses the question.
    if (
      error instanceof ApiFailure &&
      (error.kind === "refused" || error.status === 401)
    )
      return false;
    throw error;
  }
}

export async function signOutOtherPhones(api: ApiClient): Promise<void> {
  await api.json(
    { method: "DELETE", path: "/account/other-sessions" },
    z.object({ ended: z.int() }),
  );
}
