import fc from "fast-check";
import { expect, test } from "vitest";
import { readGpxTime } from "../../src/files/gpxTime";
import { NO_TIME } from "../../src/files/reading";

const START = Date.UTC(2026, 11, 31, 23, 58);

test("a time reads the same whichever came before it", () => {
  const zones = fc.constantFrom("Z", "", "+02:00", "-09:30");
  fc.assert(
    fc.property(fc.nat(240_000), zones, fc.boolean(), (ms, zone, whole) => {
      const time = new Date(START + ms).toISOString().slice(0, whole ? 19 : 23);
      expect(readGpxTime(time + zone)).toBe(Date.parse(time + (zone || "Z")));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each(["2026-05-01T10:00:61Z", "2026-02-30T10:00:05Z", "soon", ""])(
  "%j is no time, also after a good one",
  (text) => {
    readGpxTime("2026-05-01T10:00:00Z");
    expect(readGpxTime(text)).toBe(NO_TIME);
  },
);
