import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { requestCode, verifyCode } from "../api/auth";
import { useSession } from "../context/AccountContext";
import { currentPreferences } from "../i18n";

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (email: string) =>
      requestCode(email, currentPreferences().language),
  });
}

export function useSignInWithCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (code: string) => signIn(await verifyCode(email, code)),
  });
}
