import { expect, test } from "vitest";
import { metersBetween } from "../../src/geo";
import {
  afterKill,
  breaksAtSec,
  feed,
  ridden,
  startedRecorder,
} from "../support/recording";

test("the live line breaks at each manual pause, however old, and after a kill", async () => {
  const fixes = ridden([[1000, 18]]);
  const recorder = await startedRecorder();
  const legs = [
    [0, 104],
    [200, 903],
    [950, 984],
    [990, 996],
  ];
  for (const [from, to] of legs) {
    if (from > 0) {
      await recorder.pause(recorder.ride().lastPoint.t);
      await recorder.resume(fixes[from].t);
    }
    await feed(recorder, fixes.slice(from, to));
  }
  const line = recorder.outline();
  expect(breaksAtSec(line)).toEqual([200, 950, 990]);

  await recorder.commit();
  const recovered = await afterKill(recorder);
  await recovered.loadOutline();
  expect(recovered.outline().slice(-200)).toEqual(line.slice(-200));
  expect(breaksAtSec(recovered.outline())).toEqual([200, 950, 990]);
});

test("a backlog is outlined as finely as fixes that came one by one", async () => {
  const fixes = ridden([[3600, 18]]);
  const recorder = await startedRecorder();
  await feed(recorder, fixes, { size: fixes.length });
  const line = recorder.outline();
  expect(line.length).toBeLessThan(700);
  line
    .slice(1)
    .forEach((point, index) =>
      expect(metersBetween(line[index], point)).toBeLessThan(61),
    );
});
