import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { degreesBetween } from "../src/geo";
import {
  cueBetween,
  guide,
  prepareCourse,
  readGuidance,
  startGuidance,
} from "../src/guidance";
import { path, placeAt, walk } from "./support/plane";

const STRAIGHT = path("0,0 3000,0");
const LOOP = path("0,0 1000,0 1000,1000 0,1000 0,0");
const OUT_AND_BACK = path("0,0 2000,0 0,0");
const EIGHT = path("0,0 600,600 600,0 -600,0 -600,-600 0,0");
const LOLLIPOP = path("0,0 800,0 1200,400 1200,-400 800,0 0,0");
const SWITCHBACKS = path("0,0 400,0 400,30 0,30 0,60 400,60 400,90 0,90");
const THREE_LAPS = [...LOOP, ...LOOP.slice(1), ...LOOP.slice(1)];

function courseOf(corners, { turns = [], origin = undefined } = {}) {
  const geometry = corners
    .map((spot) => placeAt(spot, origin))
    .map(({ lat, lon }) => [lat, lon, null]);
  return prepareCourse({ geometry, turns });
}

/** One reading per spot, a second apart. The state passes through JSON, as it does when stored. */
function ride(course, spots, { wobble = () => [0, 0], origin } = {}) {
  let state = startGuidance();
  const totals = { distanceM: 0, movingSec: 0 };
  return spots.map(([east, north], second) => {
    const [lastEast, lastNorth] = spots[second - 1] ?? spots[0];
    const stepM = Math.hypot(east - lastEast, north - lastNorth);
    totals.distanceM += stepM;
    totals.movingSec += stepM > 0 ? 1 : 0;
    const [dx, dy] = wobble(second);
    const place = placeAt([east + dx, north + dy], origin);
    const fix = { ...place, ...totals, t: second * 1000 };
    state = guide(course, Object.freeze(state), fix);
    state = JSON.parse(JSON.stringify(state));
    return { ...readGuidance(course, state), riddenM: totals.distanceM };
  });
}

const at5 = (text) => walk(path(text), 5);
const standing = (spot, seconds) => Array(seconds).fill(spot);
const statuses = (readings) => [...new Set(readings.map((r) => r.status))];

describe("progress", () => {
  test.each(
    Object.entries({
      LOOP,
      OUT_AND_BACK,
      EIGHT,
      LOLLIPOP,
      SWITCHBACKS,
      THREE_LAPS,
    }),
  )("never jumps on %s, whatever the speed and wobble", (_, corners) => {
    const course = courseOf(walk(corners, 30));
    const offset = fc.integer({ min: -8, max: 8 });
    const wobbles = fc.array(fc.tuple(offset, offset), { minLength: 9 });
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 15 }), wobbles, (speed, noise) => {
        const wobble = (second) => noise[second % noise.length];
        const readings = ride(course, walk(corners, speed), { wobble });
        const errors = readings.map(({ remainingM, riddenM }) =>
          Math.abs(course.lengthM - remainingM - riddenM),
        );
        expect(Math.max(...errors)).toBeLessThan(90);
        expect(statuses(readings)).toEqual(["onCourse", "arrived"]);
      }),
      { seed: 7, numRuns: 8 },
    );
  });

  test("holds while the rider rests just short of the turning point", () => {
    const spots = [...at5("0,0 1960,0"), ...standing([1960, 0], 600)];
    const wobble = (second) => [12 * Math.sin(second), 12 * Math.cos(second)];
    const { remainingM } = ride(courseOf(OUT_AND_BACK), spots, { wobble }).at(
      -1,
    );
    expect(remainingM).toBeGreaterThan(2015);
  });

  test.each([
    ["joins mid-route", LOOP, "1400,500 1000,500 1000,700", 2300],
    ["joins the way out", OUT_AND_BACK, "900,300 900,0 1200,0", 2800],
    [
      "comes to the start by the way home",
      OUT_AND_BACK,
      "900,300 900,0 600,0",
      4600,
    ],
    ["comes to a loop's start by its last leg", LOOP, "0,300 0,0 50,0", 3950],
    ["rejoins", STRAIGHT, "0,0 500,0 500,400 1500,400 1500,0 1600,0", 1400],
    ["takes a short cut", LOOP, "0,0 400,0 400,1000 0,1000 0,900", 900],
    ["turns for home early", OUT_AND_BACK, "0,0 1000,0 700,0", 700],
    ["turns back, then on", OUT_AND_BACK, "0,0 1000,0 700,0 1200,0", 2800],
    ["rides backwards", STRAIGHT, "0,0 1000,0 400,0", 2600],
    ["crosses a later leg", LOOP, "0,0 200,0 200,1060", 3800],
    ["detours on lap two", THREE_LAPS, "0,0 1000,0 1000,1000 0,1000 0,0 300,0 300,300 1000,300 1000,500", 6500], // prettier-ignore
    ["fetches a bottle", OUT_AND_BACK, "0,0 500,0 0,0 400,0", 3600],
  ])("is right when the rider %s", (_, corners, way, remainingM) => {
    const last = ride(courseOf(corners), at5(way)).at(-1);
    expect(Math.abs(last.remainingM - remainingM)).toBeLessThan(30);
  });

  test("ignores one stray fix that lands on a later leg", () => {
    const wobble = (second) => [0, second === 50 ? 1000 : 0];
    const readings = ride(courseOf(LOOP), at5("0,0 500,0"), { wobble });
    expect(Math.min(...readings.map((r) => r.remainingM))).toBeGreaterThan(
      3490,
    );
  });

  test("starting at the far end is no arrival", () => {
    const readings = ride(courseOf(STRAIGHT), at5("3000,0 2500,0"));
    expect(statuses(readings)).toEqual(["onCourse", "wrongWay"]);
  });

  test("setting off the wrong way round a loop is said, until the rider turns", () => {
    const statusAfter = (way) => ride(courseOf(LOOP), at5(way)).at(-1).status;
    expect(statusAfter("0,0 0,250")).toBe("wrongWay");
    expect(statusAfter("0,0 0,250 0,190")).toBe("onCourse");
    const last = ride(courseOf(LOOP), at5("0,0 0,600 0,0 300,0")).at(-1);
    expect(last).toMatchObject({ status: "onCourse" });
    expect(last.remainingM).toBeCloseTo(3700, -1);
  });

  test.each([300, 600, 1500])(
    "%i m the wrong way round a 20 km loop leaves all of it to ride",
    (meters) => {
      const course = courseOf(path("0,0 5000,0 5000,5000 0,5000 0,0"));
      const readings = ride(course, at5(`0,0 0,${meters} 0,0 100,0`));
      for (const { remainingM } of readings) {
        expect(remainingM).toBeGreaterThan(19_850);
        expect(remainingM).toBeLessThan(20_050 + meters);
      }
      expect(statuses(readings)).not.toContain("arrived");
    },
  );

  test.each([
    [
      "an out-and-back approached along its own road",
      OUT_AND_BACK,
      "1500,0 0,0",
      "2000,0 0,0",
    ],
    [
      "a loop approached along its last leg",
      LOOP,
      "0,900 0,0",
      "1000,0 1000,1000 0,1000 0,0",
    ],
    [
      "a line whose end is visited first",
      STRAIGHT,
      "2400,0 3000,0 0,0",
      "3000,0",
    ],
  ])("%s is arrived at only once it is ridden", (_, corners, approach, lap) => {
    const course = courseOf(corners);
    expect(statuses(ride(course, at5(approach)))).not.toContain("arrived");
    const readings = ride(course, at5(`${approach} ${lap}`));
    expect(readings.at(-1).status).toBe("arrived");
    expect(readings.at(-10).status).toBe("onCourse");
  });

  test.each([
    { lat: -16.8, lon: 179.995 },
    { lat: 78.2, lon: 15.6 },
    { lat: -0.004, lon: -0.004 },
  ])("works at %o", (origin) => {
    const readings = ride(courseOf(LOOP, { origin }), walk(LOOP, 5), {
      origin,
      wobble: () => [40, 10],
    });
    expect(statuses(readings)).not.toContain("offCourse");
    expect(readings.at(-1).status).toBe("arrived");
  });

  test("copes with repeated points, and with a route that spans continents", () => {
    const repeated = courseOf(path("0,0 0,0 500,0 500,0 900,0"));
    expect(ride(repeated, at5("0,0 600,0")).at(-1).remainingM).toBeCloseTo(
      300,
      0,
    );
    const nowhere = courseOf(path("0,0 0,0"));
    expect(ride(nowhere, at5("0,0 20,0")).at(-1).remainingM).toBe(0);
    const geometry = Array.from({ length: 2000 }, (_, index) =>
      index % 2 ? [89, 170, null] : [-89, -20, null],
    );
    expect(prepareCourse({ geometry, turns: [] }).lengthM).toBeGreaterThan(
      1e10,
    );
  });
});

describe("off course", () => {
  const beside = (northM, seconds) =>
    ride(courseOf(STRAIGHT), [
      ...at5("0,0 500,0"),
      ...walk(path(`505,${northM} ${505 + 5 * seconds},${northM}`), 5),
    ]);

  test("is more than 50 m from the route for 10 s", () => {
    expect(beside(51, 9).at(-1).status).not.toBe("offCourse");
    expect(beside(51, 10).at(-1).status).toBe("offCourse");
    expect(statuses(beside(49, 120))).toEqual(["onCourse"]);
    expect(statuses(beside(-49, 120))).toEqual(["onCourse"]);
  });

  test("ends on return, and its 10 s begin anew", () => {
    const away = standing([500, 80], 8);
    const back = [[500, 0]];
    const spots = [...at5("0,0 500,0"), ...away, ...back, ...away];
    expect(statuses(ride(courseOf(STRAIGHT), spots))).not.toContain(
      "offCourse",
    );
    const longer = ride(courseOf(STRAIGHT), [...spots, ...away, ...back]);
    expect(longer.slice(-2).map((r) => r.status)).toEqual([
      "offCourse",
      "onCourse",
    ]);
  });

  test.each([
    ["880 m off course", "0,0 500,0 900,880", 880, 180, 2100],
    ["2 km from the start", "-2100,0 -2000,0", 2000, 90, 3000],
    ["beside a later part", "2000,-400 2000,-300", 300, 0, 1000],
  ])(
    "%s, the way back is given and counted",
    (_, way, awayM, bearing, restM) => {
      const last = ride(courseOf(STRAIGHT), at5(way)).at(-1);
      expect(Math.abs(last.wayBack.distanceM / awayM - 1)).toBeLessThan(0.02);
      expect(
        Math.abs(degreesBetween(last.wayBack.bearing, bearing)),
      ).toBeLessThan(6);
      expect(Math.abs(last.remainingM - awayM - restM)).toBeLessThan(90);
      expect(last.remainingSec).toBeCloseTo(last.remainingM / 5, -1);
    },
  );

  test("is not raised on the way home after arriving", () => {
    const readings = ride(courseOf(STRAIGHT), at5("0,0 3000,0 3000,900"));
    expect(statuses(readings)).toEqual(["onCourse", "arrived"]);
  });
});

describe("the time left", () => {
  const course = courseOf(path("0,0 20000,0"));

  test("follows the last five minutes of moving, through a rest", () => {
    const last = ride(course, [
      ...walk(path("0,0 6000,0"), 10),
      ...walk(path("6000,0 7600,0"), 5),
      ...standing([7600, 0], 900),
    ]).at(-1);
    expect(last.remainingSec).toBeCloseTo(12_400 / 5, -1);
  });

  test("is unknown until the rider has moved", () => {
    expect(ride(course, standing([0, 0], 60)).at(-1).remainingSec).toBeNull();
  });
});

describe("turns", () => {
  const typesOf = (corners) => courseOf(corners).turns.map(({ type }) => type);

  test("come from the route when it has them", () => {
    const turns = [
      { index: 1, type: "left", street: "Ringstraße" },
      { index: 2, type: "roundabout", street: null, exit: 2 },
      { index: 99, type: "right", street: null },
    ];
    const next = (way) =>
      ride(courseOf(LOOP, { turns }), at5(way)).at(-1).nextTurn;
    expect(next("0,0 700,0")).toMatchObject({
      type: "left",
      street: "Ringstraße",
    });
    expect(next("0,0 700,0").inM).toBeCloseTo(300, 0);
    expect(next("0,0 1000,0 1000,50")).toMatchObject({ exit: 2 });
    expect(next("0,0 1000,0 1000,1000 900,1000").type).toBe("arrive");
  });

  test("that are close together are told together, before the first", () => {
    const corners = path("0,0 300,0 300,7 600,7 600,300");
    const turns = ["left", "right", "left"].map((type, at) => ({
      index: at + 1,
      type,
      street: null,
    }));
    const after = (way) => ride(courseOf(corners, { turns }), at5(way)).at(-1);
    expect(after("0,0 200,0")).toMatchObject({
      nextTurn: { type: "left" },
      thenTurns: ["right"],
    });
    expect(after("0,0 300,0 300,7 400,7").thenTurns).toEqual([]);
  });

  test("are otherwise read from its shape, one for each corner", () => {
    const corners = path("0,0 300,0 300,300 600,300 800,100 800,500 800,300");
    const types = [
      "left",
      "right",
      "slight_right",
      "sharp_left",
      "u_turn",
      "arrive",
    ];
    expect(typesOf(corners)).toEqual(types);
    expect(typesOf(walk(corners, 4))).toEqual(types);
  });

  test("are not found in a wobbly straight or a wide curve", () => {
    const wobbly = walk(STRAIGHT, 5).map(([x], i) => [x, 4 * Math.sin(i * i)]);
    const curve = walk(path("0,0 900,0"), 10).map(([arc]) => [
      300 * Math.sin(arc / 300),
      300 * Math.cos(arc / 300),
    ]);
    expect([typesOf(wobbly), typesOf(curve)]).toEqual([["arrive"], ["arrive"]]);
  });
});

test("each turn, each leaving and the arrival is cued once", () => {
  const way = "0,0 300,0 300,-200 400,-200 400,0 1000,0 1000,1000 1000,1200";
  const readings = ride(courseOf(path("0,0 1000,0 1000,1000")), at5(way), {
    wobble: (second) => [6 * Math.sin(second * 2), 6 * Math.cos(second * 2)],
  });
  const cues = readings.map((now, at) => cueBetween(readings[at - 1], now));
  expect(cues.filter(Boolean)).toEqual([
    "offCourse",
    "backOnCourse",
    "turnAhead",
    "turnAhead",
    "arrived",
  ]);
});
