import type { ApiClient } from "@ride-tracker/core/api";
import {
  accountDetailsSchema,
  type AccountDetails,
} from "@ride-tracker/core/contract";
import { z } from "zod";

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
