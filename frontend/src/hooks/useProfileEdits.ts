import { PROFILE_ID, type Profile } from "@ride-tracker/core/contract";
import type { UseMutationResult } from "@tanstack/react-query";
import { useStoreMutation } from "./useStoreMutation";

/** Saving again, after going back a page, changes only the answers. */
export function useCreateProfile(): UseMutationResult<void, Error, Profile> {
  return useStoreMutation((store, profile: Profile) =>
    store.write(async (writer) => {
      const { maxHrOverride, goalOverrideKm, isPublic, ...answers } = profile;
      if (!(await writer.create("profile", PROFILE_ID, profile)))
        await writer.update("profile", PROFILE_ID, answers);
    }),
  );
}

export function useUpdateProfile(): UseMutationResult<
  boolean,
  Error,
  Partial<Profile>
> {
  return useStoreMutation((store, patch: Partial<Profile>) =>
    store.write((writer) => writer.update("profile", PROFILE_ID, patch)),
  );
}
