import { PROFILE_ID } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";
import type { UseQueryResult } from "@tanstack/react-query";
import { useOptionalAccount } from "../context/AccountContext";
import { useRecord } from "./useStoreQuery";

/** `data` is `null` until onboarding is done or the profile has been pulled. */
export function useProfile(): UseQueryResult<Stored<"profile"> | null> {
  return useRecord("profile", PROFILE_ID);
}

/** `null` also when signed out; `undefined` while loading. */
export function useOptionalProfile(): Stored<"profile"> | null | undefined {
  const { data } = useProfile();
  return useOptionalAccount() ? data : null;
}
