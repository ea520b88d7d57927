import type { Provider } from "@ride-tracker/core/contract";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from "@tanstack/react-query";
import { sessionFromProvider } from "../account/browserSignIn";
import { getProviders } from "../api/socialSignIn";
import { useSession } from "../context/AccountContext";

const ASK_AGAIN_MS = 5000;

/** Empty until the server has named some. */
export function useProviders(): Provider[] {
  const { data } = useQuery({
    queryKey: ["providers"],
    queryFn: getProviders,
    refetchInterval: ({ state }) => (state.data ? false : ASK_AGAIN_MS),
  });
  return data ?? [];
}

export function useSignInWithProvider(): UseMutationResult<
  void,
  Error,
  string
> {
  const { signIn } = useSession();
  return useMutation({
    async mutationFn(providerId: string) {
      const session = await sessionFromProvider(providerId);
      if (session) await signIn(session);
    },
  });
}
