import fc from "fast-check";

export function draw<T>(
  arbitrary: fc.Arbitrary<T>,
  count: number,
  seed: number,
): T[] {
  return fc.sample(fc.noBias(arbitrary), { numRuns: count, seed });
}

/** Names the trial in any failure, since a kill's exact moment cannot be replayed. */
export function trial<T>(details: object, judged: Promise<T>): Promise<T> {
  return judged.catch((error: Error) => {
    throw new Error(`${error.message} Trial: ${JSON.stringify(details)}`, {
      cause: error,
    });
  });
}
