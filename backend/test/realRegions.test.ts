import {
  hasSharedData,
  sharedPath,
} from "@ride-tracker/core/testing/sharedData";
import { describe, expect, it } from "vitest";
import { installRegion } from "./support/gridRegion";
import {
  backendWithRegion,
  geocode,
  hasValhalla,
  plan,
} from "./support/regionBackend";

const REGIONS = [
  {
    file: "north-bayreuth",
    starts: [
      "Neudrossenfeld",
      "Altenplos",
      "Crottendorf",
      "Pechgraben",
      "Dreschenau",
    ],
    query: "weikenreuther strase 17, heinersreuth",
    found: { name: "Weikenreuther Straße 17", locality: "Heinersreuth" },
  },
  {
    file: "andorra",
    starts: ["Andorra la Vella", "Encamp", "Ordino", "Canillo", "La Massana"],
    query: "sant julia de lorai",
    found: { name: "Sant Julià de Lòria", kind: "place" },
  },
];

describe.skipIf(!hasSharedData || !hasValhalla).each(REGIONS)(
  "$file",
  ({ file, starts, query, found }) => {
    const backend = backendWithRegion((dataDir) =>
      installRegion(
        dataDir,
        sharedPath(`osm/${file}.osm.pbf`),
        `--elevation=${sharedPath("osm/elevation")}`,
      ),
    );

    it(`finds "${query}"`, async () => {
      const [first] = await geocode(await backend.signIn(), query);
      expect(first).toMatchObject(found);
    });

    it.runIf(file === "andorra")(
      "keeps out of the Dos Valires tunnel",
      async () => {
        const ends = [
          [42.5345, 1.58],
          [42.5449, 1.5148],
        ];
        const route = await plan(await backend.signIn(), "p2p", ends, {
          profile: "road",
        });
        expect(route.distanceM).toBeGreaterThan(9000);
      },
    );

    it.each(starts)("rounds 20 km from %s on every bike", async (name) => {
      const rider = await backend.signIn();
      const [{ lat, lon }] = await geocode(rider, name);
      for (const profile of ["city", "road", "gravel"]) {
        const more = { profile, targetKm: 20 };
        const route = await plan(rider, "loop", [[lat, lon]], more);
        expect(Math.abs(route.distanceM - 20_000)).toBeLessThanOrEqual(2000);
        expect(route.ascentM).toBeGreaterThan(50);
        expect(route.turns.length).toBeGreaterThan(3);
        if (profile !== "road") expect(route.warnings).not.toContain("repeats");
      }
    });
  },
);
