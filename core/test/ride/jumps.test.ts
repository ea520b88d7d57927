import { expect, test } from "vitest";
import {
  filterJumps,
  flushJumpFilter,
  measureTrack,
  startJumpFilter,
  withoutFalseStart,
} from "../../src/ride";
import { rideNorth } from "../support/rides";

const FIVE_KM = 0.045;
const clean = rideNorth([{ sec: 600, kmh: 18 }], () => ({ speedMs: null }));

function filtered(points) {
  let state = startJumpFilter();
  const kept = points.flatMap((point) => {
    const believed = filterJumps(state, point);
    state = JSON.parse(JSON.stringify(state));
    return believed;
  });
  return [...kept, ...flushJumpFilter(state)];
}

const displaced = (isOff, degrees = FIVE_KM) =>
  clean.map((point, index) =>
    isOff(index) ? { ...point, lon: point.lon + degrees } : point,
  );

test("a clean ride passes whole, however short", () => {
  for (const length of [0, 1, 3, clean.length])
    expect(filtered(clean.slice(0, length))).toEqual(clean.slice(0, length));
});

test("one fix 5 km off changes neither distance nor top speed", () => {
  const figures = measureTrack(filtered(displaced((index) => index === 300)));
  expect(figures).toEqual(measureTrack(clean));
});

test.each([[[0]], [[0, 1, 2]], [[2]], [[300, 301, 302, 303]], [[600]]])(
  "the fixes %j are dropped, and only those",
  (off) => {
    expect(filtered(displaced((index) => off.includes(index)))).toEqual(
      clean.filter((_, index) => !off.includes(index)),
    );
  },
);

test("a wrong fix after a long silence is dropped, though it is within reach", () => {
  const heard = (_, index) => index < 100 || index >= 500;
  const points = displaced((index) => index === 500).filter(heard);
  expect(measureTrack(filtered(points)).distanceM).toBe(3000);
});

test("fixes that agree on a new place carry the ride on, without the jump", () => {
  const points = displaced((index) => index >= 300);
  expect(filtered(points)).toEqual(points);
  const { distanceM, maxKmh } = measureTrack(points);
  expect(distanceM).toBe(2995);
  expect(maxKmh).toBeCloseTo(18, 0);
});

test("the pause before a dropped fix passes to the next one", () => {
  const points = displaced((index) => index === 300);
  points[300].afterPause = true;
  const resumed = filtered(points).filter(({ afterPause }) => afterPause);
  expect(resumed.map(({ t }) => t)).toEqual([clean[301].t]);
});

test("fixes that never agree do not pile up", () => {
  const state = startJumpFilter();
  clean.forEach((point, index) =>
    filterJumps(state, { ...point, lon: index / 4 }),
  );
  expect(JSON.stringify(state).length).toBeLessThan(2000);
});

test("a whole track loses a long false start, but not a start before a detour", () => {
  expect(withoutFalseStart(displaced((index) => index < 40, 60))).toEqual(
    clean.slice(40),
  );
  const detour = displaced((index) => index === 40, 60);
  expect(filtered(withoutFalseStart(detour))).toHaveLength(clean.length - 1);
});
