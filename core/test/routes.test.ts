import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { ROUTE_MAX_POINTS, routeSchema } from "../src/contract";
import { METERS_PER_DEGREE, simplifyLine } from "../src/geo";
import {
  addStop,
  heightProfileOf,
  listRoutes,
  changeMode,
  clearStops,
  replaceStop,
  reverseStops,
  shortfallOf,
  startHere,
  NEW_PLAN,
  removeStop,
  requestFor,
  routeFromPoints,
  stepTarget,
} from "../src/routes";
import { openTestStore } from "./support/stores";

const at = (eastM, northM, altM = null) => ({
  lat: northM / METERS_PER_DEGREE,
  lon: eastM / METERS_PER_DEGREE,
  altM,
});
const lineOf = (length, pointAt) =>
  Array.from({ length }, (_, index) => pointAt(index));
const source = { name: "Hills", ascentM: 120 };

describe("simplifyLine", () => {
  it("keeps ends and corners, and drops what lies between", () => {
    const line = lineOf(201, (i) =>
      at(Math.min(i, 100) * 5, Math.max(0, i - 100) * 5),
    );
    expect(simplifyLine(line, 2)).toEqual([line[0], line[100], line[200]]);
  });

  it("leaves an empty line and a single point as they are", () => {
    expect(simplifyLine([], 2)).toEqual([]);
    expect(simplifyLine([at(1, 1)], 2)).toEqual([at(1, 1)]);
  });
});

describe("routeFromPoints", () => {
  it("fits a long zigzag within the contract's limit", () => {
    const zigzag = lineOf(200_000, (i) => at(i * 5, (i % 2) * (5 + (i % 97))));
    const route = routeSchema.parse(routeFromPoints(zigzag, source));
    expect(route.geometry.length).toBeLessThanOrEqual(ROUTE_MAX_POINTS);
    expect(route.geometry.at(-1)[1]).toBe(zigzag.at(-1).lon);
  });

  it("knows a ride that comes back to its start as a loop", () => {
    const square = [at(0, 0, 5), at(1000, 0), at(1000, 1000), at(0, 1000)];
    expect(routeFromPoints(square, source)).toMatchObject({
      mode: "p2p",
      distanceM: 3000,
    });
    expect(
      routeFromPoints([...square, at(0, 20)], { ...source, bikeType: "mtb" }),
    ).toMatchObject({ mode: "loop", profile: "gravel", waypoints: [[0, 0]] });
  });

  it("makes no route of points that go nowhere", () => {
    for (const points of [[], [at(0, 0)], [at(0, 0), at(0, 0)]])
      expect(routeFromPoints(points, source)).toBeNull();
  });
});

it("lists routes newest first, without geometry or deleted ones", async () => {
  const store = await openTestStore();
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  const line = [at(0, 0), at(500, 0)];
  for (const [index, id] of ids.entries()) {
    const route = routeFromPoints(line, { name: `${index}`, ascentM: null });
    await store.write((writer) => writer.create("route", id, route));
  }
  await store.write((writer) => writer.remove("route", ids[1]));
  expect(await store.database.read(listRoutes)).toEqual(
    [2, 0].map((index) => ({
      id: ids[index],
      surfaceCount: 0,
      name: `${index}`,
      mode: "p2p",
      profile: "city",
      distanceM: 500,
      ascentM: null,
      syncState: "pending",
    })),
  );
});

describe("a plan", () => {
  const stop = (lat) => ({ lat, lon: 0, name: `at ${lat}` });
  const planOf = (mode, ...lats) =>
    lats.map(stop).reduce(addStop, { ...NEW_PLAN, mode });
  const latsOf = (plan) => requestFor(plan)?.waypoints.map(([lat]) => lat);

  it("takes as many stops as its mode has room for", () => {
    expect(latsOf(planOf("p2p", 1))).toBeUndefined();
    expect(latsOf(planOf("p2p", 1, 2, 3))).toEqual([1, 3]);
    expect(latsOf(planOf("loop", 1, 2))).toEqual([2]);
    const full = planOf("waypoints", ...lineOf(20, (index) => index));
    expect(latsOf(full)).toHaveLength(20);
    expect([addStop(full, stop(21)), startHere(full, stop(21))]).toEqual([
      null,
      null,
    ]);
  });

  it.each(["p2p", "loop"])(
    "keeps its waypoints through a pick in %s",
    (mode) => {
      const other = addStop(
        changeMode(planOf("waypoints", 1, 2, 3), mode),
        stop(9),
      );
      const back = changeMode(other, "waypoints");
      expect(latsOf(back)).toEqual([1, 2, 3]);
      expect(latsOf(changeMode(back, mode))).toEqual(latsOf(other));
      expect(changeMode(clearStops(back), mode).stops).toEqual([]);
    },
  );

  it("starts where the rider is, and swaps its ends", () => {
    expect(latsOf(startHere(planOf("p2p", 1), stop(9)))).toEqual([9, 1]);
    expect(latsOf(startHere(planOf("p2p", 1, 2), stop(9)))).toEqual([9, 2]);
    const here = startHere(planOf("waypoints", 1, 2), stop(8));
    expect(latsOf(startHere(here, stop(9)))).toEqual([9, 1, 2]);
    expect(latsOf(reverseStops(here))).toEqual([2, 1, 8]);
  });

  it("knows how far short of its destination a route ends", () => {
    const endingAt = (lat) =>
      shortfallOf({
        mode: "p2p",
        waypoints: [
          [0, 0],
          [1, 0],
        ],
        geometry: [
          [0, 0],
          [lat, 0],
        ],
      });
    expect(endingAt(0.9995)).toBeNull();
    expect(endingAt(0.995)).toBeCloseTo(556, 0);
  });

  it("keeps its stops through a look at another mode", () => {
    const plan = planOf("waypoints", 1, 2, 3);
    expect(latsOf({ ...plan, mode: "p2p" })).toEqual([1, 3]);
    expect(latsOf({ ...plan, mode: "loop" })).toEqual([1]);
    expect(latsOf(removeStop(plan, 0))).toEqual([2, 3]);
  });

  it("moves the stop that is shown, and forgets its name", () => {
    const plan = { ...planOf("waypoints", 1, 2, 3), mode: "p2p" };
    expect(replaceStop(plan, 1, { lat: 9, lon: 9 }).stops).toEqual([
      stop(1),
      { lat: 9, lon: 9 },
    ]);
  });

  it("steps its target through round numbers of the rider's unit", () => {
    expect(stepTarget(20, 1, "metric")).toBe(25);
    expect(stepTarget(20, -1, "imperial")).toBeCloseTo(16.09, 2);
    expect(stepTarget(16.09344, 1, "imperial")).toBeCloseTo(24.14, 2);
    expect(stepTarget(5, -1, "metric")).toBeNull();
    expect(stepTarget(200, 1, "metric")).toBeNull();
  });
});

it("charts heights evenly, across points that lack one or stand still", () => {
  const geometry = [at(0, 0, 100), at(0, 0, 100), at(100, 0), at(1000, 0, 200)];
  const profile = heightProfileOf(geometry.map(Object.values));
  expect(profile[0].altM).toBe(100);
  expect(profile[60].distanceM).toBeCloseTo(500);
  expect(profile[60].altM).toBeCloseTo(150);
  expect(heightProfileOf(geometry.slice(1, 3).map(Object.values))).toEqual([]);
});

it("lists routes without parsing any JSON", async () => {
  const store = await openTestStore();
  const steps = await store.database.read((sql) =>
    listRoutes({ ...sql, all: (query) => sql.all(`EXPLAIN ${query}`) }),
  );
  const opcodes = steps.map(({ opcode }) => opcode);
  expect(opcodes).toContain("ResultRow");
  expect(opcodes.filter((opcode) => opcode.includes("Func"))).toEqual([]);
});
