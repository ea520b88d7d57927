import { readSetting, writeSetting } from "@ride-tracker/core/store";
import {
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useStoreMutation } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

// A setting rather than part of the profile, because each phone must grant its own permissions.
const ONBOARDED = "onboarded";

export function useIsOnboarded(): UseQueryResult<boolean> {
  return useStoreQuery({
    key: [ONBOARDED],
    kinds: [],
    read: async (store) =>
      (await store.database.read((sql) => readSetting(sql, ONBOARDED))) ===
      true,
  });
}

export function useFinishOnboarding(): UseMutationResult<void, Error, void> {
  const queries = useQueryClient();
  return useStoreMutation(async (store) => {
    await store.database.transaction((sql) =>
      writeSetting(sql, ONBOARDED, true),
    );
    queries.setQueryData([ONBOARDED], true);
  });
}
