import { Command, InvalidArgumentError } from "commander";
import { printJson } from "../program";
import { dataOption, withStoreIn } from "./dataOption";

interface SyncOptions {
  data: string;
  api: string;
  token: string;
}

function address(text: string): string {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text))
    throw new InvalidArgumentError(
      "It must be an http:// or https:// address.",
    );
  return text;
}

async function sync({ data, api, token }: SyncOptions): Promise<void> {
  // Loaded here, so that the other commands start without an HTTP client.
  const { ApiClient, fixedToken, httpTransport } =
    await import("@ride-tracker/core/api");
  const { countUnsent, firstFailed, syncOnce } =
    await import("@ride-tracker/core/sync");
  await withStoreIn(data, async (store) => {
    const client = new ApiClient(httpTransport(api), fixedToken(token));
    await syncOnce(store, client, { includeFailed: true });
    const unsent = await store.query(countUnsent);
    printJson(unsent);
    const failed = await store.query(firstFailed);
    if (failed)
      throw new Error(
        `The server refused ${unsent.failedRides ? "a ride" : "a change"}: ${failed.refusal?.message}`,
      );
  });
}

export const syncCommand = new Command("sync")
  .description(
    "one pass of the app's queue, failed rides included: push, pull, and fetch the tracks",
  )
  .addOption(dataOption())
  .requiredOption("--api <url>", "the backend's address", address)
  .requiredOption("--token <access>", "an access token")
  .action(sync);
