import type { ApiClient } from "@ride-tracker/core/api";
import {
  accountDetailsSchema,
  type AccountDetails,
} from "@ride-tracker/core/contract";

export function getAccountDetails(api: ApiClient): Promise<AccountDetails> {
  return api.json({ method: "GET", path: "/account" }, accountDetailsSchema);
}
