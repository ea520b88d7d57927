import { ApiFailure, badReply, type ApiClient } from "../api";
import type { Store } from "../store";
import { adoptNewlyReadable } from "./adopt";
import { readBookmark } from "./bookmark";
import { compare } from "./compare";
import { tracksToFetch } from "./download";
import { Jobs, type JobList } from "./jobs";
import { Link, type LinkOptions } from "./link";
import type { PassContext } from "./passContext";
import { phoneIdOf } from "./phoneId";
import { pull } from "./pull";
import { originalsToSend, push } from "./push";

export interface Device {
  /** Differs between two phones, even if one was restored from the other's backup. */
  id(): Promise<string>;
  isMetered(): Promise<boolean>;
}

export interface PassOptions extends LinkOptions {
  device?: Device;
  /** Also sends what the API has refused. */
  includeFailed?: boolean;
  /** Leaves what has failed before to the backoff timer. */
  skipFailing?: boolean;
}

const ANY_COMPUTER: Device = {
  id: async () => "",
  isMetered: async () => false,
};

/** One to notice a restored server or a repaired store, one to refill it, and one to spare. */
const MAX_ROUNDS = 3;

const stillFailing = (): ApiFailure =>
  new ApiFailure(
    "outage",
    "still_failing",
    "Something has yet to get through.",
  );

/** Returns false if the server has lost writes meanwhile. */
async function runRound(
  context: PassContext,
  options: PassOptions,
): Promise<boolean> {
  const { store, jobs } = context;
  const { device = ANY_COMPUTER, includeFailed = false, skipFailing } = options;
  const mustCompare = async (): Promise<boolean> =>
    Boolean((await store.query(readBookmark)).toCompare);
  const runAgain = async (list: JobList): Promise<void> => {
    if (!skipFailing) await jobs.runAgain(list);
    else if ([...list.keys()].some((name) => jobs.hasFailed(name)))
      jobs.failure ??= stillFailing();
  };
  const runAll = async (list: JobList): Promise<void> => {
    await jobs.runFresh(list);
    await runAgain(list);
  };

  await runAgain(await push(context, includeFailed));
  if (await mustCompare()) {
    await compare(context);
    await runAgain(await push(context, false));
  }
  await pull(context);
  if (await mustCompare()) return false;
  await runAll(await originalsToSend(context));
  const tracks = await tracksToFetch(context);
  if (tracks.size > 0 && !(await device.isMetered())) await runAll(tracks);
  return !(await mustCompare());
}

/** Pushes, pulls, then moves the FIT originals and the tracks. Throws if something is left for a later try. */
export async function syncOnce(
  store: Store,
  api: ApiClient,
  options: PassOptions = {},
): Promise<void> {
  await store.checkUnsent();
  await adoptNewlyReadable(store);
  const link = new Link(api, () => store.environment.now(), options);
  const phoneId = await phoneIdOf(
    store,
    await (options.device ?? ANY_COMPUTER).id(),
  );
  const jobs = await Jobs.load(store, link);
  let done = false;
  try {
    for (let round = 0; round < MAX_ROUNDS && !done; round++) {
      const { repairs } = store;
      const includeFailed = options.includeFailed && round === 0;
      done =
        (await runRound(
          { store, link, jobs, phoneId },
          { ...options, includeFailed },
        )) && store.repairs === repairs;
    }
  } finally {
    await jobs.save(done);
  }
  if (jobs.failure || !done) throw jobs.failure ?? badReply();
}
