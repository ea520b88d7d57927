import {
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useStoreMutation } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

/** The switches that an account has on each phone, which do not sync, and their defaults. */
const DEFAULTS = {
  /** Each phone must grant its own permissions. */
  onboarded: false,
  keepScreenOn: true,
  batteryHintSeen: false,
};
type PhoneSetting = keyof typeof DEFAULTS;

export function usePhoneSetting(name: PhoneSetting): UseQueryResult<boolean> {
  return useStoreQuery({
    key: ["setting", name],
    kinds: [],
    read: async (store) =>
      (await store.setting<boolean>(name)) ?? DEFAULTS[name],
  });
}

export function useSetPhoneSetting(
  name: PhoneSetting,
): UseMutationResult<void, Error, boolean> {
  const queries = useQueryClient();
  return useStoreMutation(async (store, value: boolean) => {
    await store.setSetting(name, value);
    queries.setQueryData(["setting", name], value);
  });
}
