import { PROFILE_ID } from "@ride-tracker/core/contract";
import type { Store } from "@ride-tracker/core/store";
import { applyPreferences } from ".";

/** For code that runs with no screen and is about to speak to the rider. */
export async function adoptProfilePreferences(store: Store): Promise<void> {
  const profile = await store.get("profile", PROFILE_ID);
  if (profile) applyPreferences(profile);
}
