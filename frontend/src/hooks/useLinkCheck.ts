import type { Stored } from "@ride-tracker/core/store";
import { skipToken, useQuery } from "@tanstack/react-query";
import { requestSync } from "../sync/queue";

export type LinkState = "checking" | "works" | "dead" | "unknown";

/** Opens a public link as a visitor would, since another phone may have made its record private. */
export function useLinkCheck(
  { id, visibility, updatedAt }: Stored<"ride" | "profile">,
  url: string | undefined,
  visit: () => Promise<object | null>,
): { state: LinkState; checkAgain(): Promise<boolean> } {
  const isPublic = visibility === "public" && url !== undefined;
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ["link", id, url, updatedAt, visibility],
    queryFn: isPublic
      ? async () => {
          if (await visit()) return true;
          requestSync("open");
          return false;
        }
      : skipToken,
    gcTime: 0,
  });
  const answer = data ? "works" : "dead";
  const settled = isError || data === undefined ? "unknown" : answer;
  return {
    state: isFetching ? "checking" : settled,
    checkAgain: async () =>
      isPublic && refetch().then((result) => result.isSuccess && result.data),
  };
}
