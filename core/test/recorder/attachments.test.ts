import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  afterKill,
  feed,
  recorded,
  sample,
  saved,
  START,
  startedRecorder,
} from "../support/recording";

const fixes = sample(600);
const undisturbed = await recorded(fixes);

describe("attachments", () => {
  const counting = { observe: (count = 0) => count + 1 };

  test("sensor readings join the point of their time, and a turning wheel gives the speed", async () => {
    const readingAt = (t) => ({
      hr: 100 + (t - START) / 1000,
      cadence: 90,
      powerW: null,
      speedMs: t > START ? 7 : 0,
    });
    const recorder = await startedRecorder({
      attachments: { sensors: { readingAt } },
    });
    await feed(
      recorder,
      fixes.slice(0, 30).map((fix) => ({ ...fix, speedMs: 5, powerW: null })),
      { size: 30 },
    );
    const { points } = await saved(recorder);
    expect(points[0]).toMatchObject({ hr: 100, speedMs: 5 });
    expect(points[20]).toMatchObject({
      hr: 120,
      cadence: 90,
      powerW: null,
      speedMs: 7,
    });
  });

  test("the observer's state survives a kill, and starts afresh with another route", async () => {
    const recorder = await startedRecorder({
      attachments: { observer: counting },
    });
    await feed(recorder, fixes.slice(0, 51));
    const recovered = await afterKill(recorder, { observer: counting });
    await feed(recovered, fixes.slice(51, 60));
    expect(recovered.ride().observed).toBe(60);
    await recovered.choose({ routeId: randomUUID() });
    await feed(recovered, fixes.slice(60, 65));
    expect(recovered.ride().observed).toBe(5);
  });

  const fail = () => {
    throw new Error("broken");
  };
  test.each([
    ["a sensor that throws", { sensors: { readingAt: fail } }],
    ["an observer that throws", { observer: { prepare: fail, observe: fail } }],
    [
      "an observer that never gets ready",
      { observer: { prepare: () => new Promise(() => {}), ...counting } },
    ],
    [
      "an observer whose state is not JSON",
      { observer: { observe: () => 1n } },
    ],
    [
      "an observer that changes its point",
      { observer: { observe: (_, point) => void (point.lat = 0) } },
    ],
  ])(
    "%s leaves the ride intact, as does a listener that throws",
    async (_, attachments) => {
      const recorder = await startedRecorder({ attachments });
      recorder.subscribe(fail);
      await feed(recorder, fixes);
      expect(recorder.storageFault).toBeNull();
      expect(await saved(recorder)).toEqual(undisturbed);
    },
  );
});
