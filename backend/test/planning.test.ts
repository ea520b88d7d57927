import { lengthOf, metersBetween, toPosition } from "@ride-tracker/core/geo";
import { beforeAll, describe, expect, it } from "vitest";
import {
  BLOCK_M,
  GRID_CENTER,
  GRID_ISLAND,
  gridPoint as at,
  installGridRegion,
} from "./support/gridRegion";
import {
  backendWithRegion,
  geocode,
  hasValhalla,
  plan,
} from "./support/regionBackend";

const apart = (a, b) => metersBetween(toPosition(a), toPosition(b));

describe.skipIf(!hasValhalla)("on the street grid", () => {
  const backend = backendWithRegion(installGridRegion);
  let rider;
  beforeAll(async () => void (rider = await backend.signIn()));

  describe("POST /route", () => {
    it("measures a straight ride up the slope, and none down it", async () => {
      const up = await plan(rider, "p2p", [at(5, 4), at(5, 14)]);
      expect(up).toMatchObject({
        mode: "p2p",
        profile: "city",
        surfaces: [{ type: "paved", pct: 100 }],
        traffic: [{ level: "low", pct: 100 }],
        warnings: [],
        turns: [{ index: up.geometry.length - 1, type: "arrive" }],
      });
      expect(up.distanceM).toBeCloseTo(10 * BLOCK_M, -1);
      expect(Math.abs(up.ascentM - 40)).toBeLessThan(3);
      expect(up.geometry[0][2]).toBeCloseTo(538, -1);
      expect((await plan(rider, "p2p", [at(5, 14), at(5, 4)])).ascentM).toBe(0);
    });

    it("puts each turn at its corner, with the street", async () => {
      const route = await plan(rider, "p2p", [at(5, 9.5), at(5.5, 10)]);
      const [turn] = route.turns;
      expect(turn).toMatchObject({ type: "right", street: "Mühlenstraße" });
      expect(apart(route.geometry[turn.index], at(5, 10))).toBeLessThan(1);
    });

    it("announces the turns at waypoints, and skips a doubled one", async () => {
      const stops = [
        at(8, 10),
        at(10, 10),
        at(10, 10),
        at(10, 11.5),
        at(10, 11),
      ];
      const route = await plan(rider, "waypoints", stops);
      expect(route.turns.map(({ type, street }) => [type, street])).toEqual([
        ["left", "Längsstraße 10"],
        ["u_turn", "Längsstraße 10"],
        ["arrive", null],
      ]);
      expect(route.distanceM).toBeCloseTo(4 * BLOCK_M, -1);
    });

    it("keeps a road bike off gravel that a gravel bike takes", async () => {
      const stops = [at(2, 3), at(10, 3)];
      const gravel = await plan(rider, "p2p", stops, { profile: "gravel" });
      expect(gravel).toMatchObject({
        surfaces: [{ type: "gravel", pct: 100 }],
        traffic: [{ level: "none", pct: 100 }],
        warnings: [],
      });
      const road = await plan(rider, "p2p", stops, { profile: "road" });
      expect(road.surfaces).toEqual([{ type: "paved", pct: 100 }]);
    });

    it("warns of a main road and of gravel", async () => {
      const warningsOn = async (north) =>
        (await plan(rider, "p2p", [at(2.1, north), at(2.9, north)])).warnings;
      expect(await warningsOn(0)).toEqual(["busy_road"]);
      expect(await warningsOn(3)).toEqual(["unpaved"]);
    });

    it.each([
      ["city", 20, GRID_CENTER],
      ["road", 20, at(0, 0)],
      ["gravel", 20, at(20, 7.5)],
      ["road", 4, at(7.3, 12)],
      ["city", 45, GRID_CENTER],
    ])("rounds a %s trip of %d km", async (profile, targetKm, start) => {
      const route = await plan(rider, "loop", [start], { profile, targetKm });
      expect(Math.abs(route.distanceM / targetKm - 1000)).toBeLessThan(100);
      const drawnM = lengthOf(route.geometry.map(toPosition));
      expect(drawnM).toBeCloseTo(route.distanceM, -1);
      expect(apart(route.geometry[0], start)).toBeLessThan(2);
      expect(apart(route.geometry.at(-1), start)).toBeLessThan(2);
      expect(route.warnings).not.toContain("repeats");
      expect(route.surfaces.reduce((sum, { pct }) => sum + pct, 0)).toBe(100);
    });

    it.each([
      ["outside_region", "p2p", [GRID_CENTER, [52.5, 13.4]]],
      ["no_road_nearby", "p2p", [GRID_CENTER, at(25, 2)]],
      ["no_road_nearby", "loop", [at(25, 2)], 20],
      ["no_way", "p2p", [GRID_CENTER, GRID_ISLAND]],
      ["no_round_trip", "loop", [GRID_ISLAND], 20],
      ["no_round_trip", "loop", [GRID_CENTER], 200],
      ["same_place", "p2p", [GRID_CENTER, GRID_CENTER]],
      ["bad_target", "loop", [GRID_CENTER], 20_000],
      ["bad_target", "loop", [GRID_CENTER], -5],
      ["bad_target", "loop", [GRID_CENTER]],
      ["too_few_waypoints", "p2p", [GRID_CENTER]],
      ["too_few_waypoints", "loop", [], 20],
      ["too_many_waypoints", "waypoints", Array(500).fill(GRID_CENTER)],
    ])("refuses with %s (%s)", async (code, mode, stops, targetKm?) => {
      expect(await plan(rider, mode, stops, { targetKm })).toBe(`422 ${code}`);
    });

    it("limits each account's rate", async () => {
      const eager = await backend.signIn();
      for (let count = 0; count < 120; count++) await plan(eager, "p2p", []);
      expect(await plan(eager, "p2p", [])).toBe("429 rate_limited");
      expect(await plan(rider, "p2p", [])).toBe("422 too_few_waypoints");
    });

    it("turns away plans beyond those it is working on", async () => {
      const replies = await Promise.all(
        Array.from({ length: 20 }, () =>
          plan(rider, "loop", [GRID_CENTER], { targetKm: 20 }),
        ),
      );
      expect(replies).toContain("429 planner_busy");
      expect(replies[0].mode).toBe("loop");
    });
  });

  describe("GET /geocode", () => {
    it.each([
      ["Mühlenstraße 17, Gitterdorf", "Mühlenstraße 17"],
      ["17 MUHLENSTRASSE", "Mühlenstraße 17"],
      ["Muehlenstr. 21 A, 85000 Gitterdorf, Germany", "Mühlenstraße 21a"],
      ["mühlenstraße 99", "Mühlenstraße"],
      ["mhülen", "Mühlenstraße"],
      ["Querstraße 12", "Querstraße 12"],
      ["gitterdorf", "Gitterdorf"],
      ["höhenr", "Höhenried"],
      ["schloss", "Schloss Höhenried"],
      ["Hohenreid", "Höhenried"],
      ["'); Südring & | ! :* \\ %", "Südring"],
    ])("finds %s", async (query, name) => {
      expect((await geocode(rider, query))[0].name).toBe(name);
    });

    it("gives a house its own position and locality", async () => {
      const [house] = await geocode(rider, "Mühlenstraße 17");
      expect(house).toMatchObject({ kind: "address", locality: "Gitterdorf" });
      expect(apart([house.lat, house.lon], at(9.5, 10.05))).toBeLessThan(1);
    });

    it("puts the nearer of two namesakes first", async () => {
      for (const east of [0, 20]) {
        const [first, second] = await geocode(rider, "kirchweg", at(east, 3));
        expect(first.lon).toBeCloseTo(at(east, 3)[1], 4);
        expect(second.name).toBe("Kirchweg");
      }
    });

    it("suggests nothing for nothing, and refuses an essay", async () => {
      for (const query of ["", " ,", "zzzzzz", "\0", "4711"])
        expect(await geocode(rider, query)).toEqual([]);
      expect(await geocode(rider, "a".repeat(201))).toBe("400 invalid_request");
    });
  });

  it.each([
    ["a trunk tunnel", 1],
    ["a motor road", 5],
  ])("rides round %s", async (_, east) => {
    const ends = [at(east, 17), at(east + 2, 19)];
    for (const profile of ["city", "road", "gravel"]) {
      const route = await plan(await backend.signIn(), "p2p", ends, {
        profile,
      });
      expect(route.distanceM).toBeCloseTo(4 * BLOCK_M, -2);
    }
  });

  it.each([
    ["outside_region", at(10, 90)],
    ["no_road_nearby", at(25, 19)],
  ])("names the waypoint of %s", async (code, place) => {
    const waypoints = [GRID_CENTER, place, at(1, 1)];
    const body = { mode: "waypoints", profile: "city", waypoints };
    const reply = await (
      await backend.signIn()
    ).request("POST", "/route", body);
    expect(reply.json().error).toMatchObject({ code, waypoint: 2 });
  });

  it("says which words found nothing, and shows no row twice", async () => {
    const rider = await backend.signIn();
    const ask = async (q) =>
      (
        await rider.request("GET", `/geocode?${new URLSearchParams({ q })}`)
      ).json();
    expect(await ask("Mühlenstraße 17, Höhenried")).toMatchObject({
      results: [{ name: "Mühlenstraße 17", locality: "Gitterdorf" }],
      unmatched: ["Höhenried"],
    });
    expect((await ask("Mühlenstraße 17, Gitterdorf")).unmatched).toEqual([]);
    expect((await ask("Bäckerei")).results).toHaveLength(1);
  });
});
