import { Command } from "commander";
import { openStoreIn } from "../nodeStore";
import { printJson } from "../program";

export const syncCommand = new Command("sync")
  .description(
    "one pass of the app's queue, failed rides included: push, then pull",
  )
  .requiredOption("--data <dir>", "the folder of the store")
  .requiredOption("--api <url>", "the backend's address")
  .requiredOption("--token <access>", "an access token")
  .action(
    async ({
      data,
      api,
      token,
    }: {
      data: string;
      api: string;
      token: string;
    }) => {
      if (!/^https?:\/\//i.test(api))
        throw new Error(
          "The --api address must start with http:// or https://.",
        );
      // Loaded here, so that the other commands start without an HTTP client.
      const { ApiClient, fixedToken, httpTransport } =
        await import("@ride-tracker/core/api");
      const { countOwed, syncOnce } = await import("@ride-tracker/core/sync");
      const store = await openStoreIn(data);
      try {
        await syncOnce(
          store,
          new ApiClient(httpTransport(api), fixedToken(token)),
          { includeFailed: true },
        );
        printJson(await countOwed(store));
        const refusal = (await store.list("ride")).find(
          ({ refusal }) => refusal,
        )?.refusal;
        if (refusal)
          throw new Error(`The server refused a ride: ${refusal.message}`);
      } finally {
        await store.close();
      }
    },
  );
