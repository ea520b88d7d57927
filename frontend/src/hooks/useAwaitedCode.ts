import { MINUTE_MS } from "@ride-tracker/core/time";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  AWAITED_CODE,
  readDeviceSetting,
  writeDeviceSetting,
} from "../account/deviceDatabase";

const CODE_LIFE_MS = 10 * MINUTE_MS;
const queryKey = [AWAITED_CODE];

/** The address that a sign-in code was sent to. It is kept, since the app may be killed while the rider reads their mail. */
export function useAwaitedCode(): [
  email: string | null | undefined,
  setEmail: (email: string | null) => void,
] {
  const queries = useQueryClient();
  const { data } = useQuery({
    queryKey,
    staleTime: Infinity,
    async queryFn() {
      const awaited = await readDeviceSetting<{ email: string; at: number }>(
        AWAITED_CODE,
      );
      return awaited && Date.now() - awaited.at < CODE_LIFE_MS
        ? awaited.email
        : null;
    },
  });
  const setEmail = (email: string | null): void =>
    void writeDeviceSetting(
      AWAITED_CODE,
      email ? { email, at: Date.now() } : undefined,
    )
      .catch(console.warn)
      .then(() => queries.setQueryData(queryKey, email));
  return [data, setEmail];
}
