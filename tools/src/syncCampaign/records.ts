import { PROFILE_ID, type KindName } from "@ride-tracker/core/contract";
import { routeFromPoints } from "@ride-tracker/core/routes";
import { madeUpRide } from "../madeUpRide";

const INSTANT = "2026-01-01T00:00:00.000Z";
const ANY_ID = "00000000-0000-4000-8000-000000000000";
const [SHORT, LONG] = [5, 2000].map((seconds) => madeUpRide({ seconds }));
const ROUTES = [madeUpRide({ seconds: 100 }), LONG].map(({ points }) =>
  routeFromPoints(points, { name: "Route", ascentM: null }),
);

export const rideOfSize = (large: boolean): typeof LONG =>
  large ? LONG : SHORT;
export const FIT_FILE = new Uint8Array(
  Buffer.from("\x0e\x10\0\0\0\0\0\0.FIT".padEnd(6000, "ride")),
);

interface Sample {
  /** The field that edits change. */
  field?: string;
  /** Every phone makes this same record. */
  id?: string;
  fields(large: boolean): object;
}

/** A new kind of record does not compile until the campaign can make one. */
export const SAMPLES: Record<KindName, Sample> = {
  profile: {
    id: PROFILE_ID,
    field: "displayName",
    fields: () => ({
      birthYear: 1990,
      weightKg: 70,
      maxHrOverride: null,
      goalOverrideKm: null,
      units: "metric",
      language: "en",
      isPublic: false,
    }),
  },
  bike: {
    field: "name",
    fields: () => ({ type: "road", startKm: 0, archived: false }),
  },
  ride: { field: "name", fields: (large) => rideOfSize(large).ride },
  component: {
    field: "label",
    fields: () => ({
      bikeId: ANY_ID,
      kind: "chain",
      installedAt: INSTANT,
      kmAtInstall: 0,
      serviceIntervalKm: 3000,
      retiredAt: null,
      remindedAt: null,
    }),
  },
  maintenance: {
    field: "note",
    fields: () => ({ componentId: ANY_ID, type: "service", date: INSTANT }),
  },
  route: { field: "name", fields: (large) => ({ ...ROUTES[Number(large)] }) },
  sensor: { field: "name", fields: () => ({ kind: "hr", wheelCircMm: 2100 }) },
  goal: {
    id: "2026-06-01",
    field: "targetKm",
    fields: () => ({ weekStart: "2026-06-01" }),
  },
  achievement: {
    id: "first",
    fields: () => ({ code: "first", earnedAt: INSTANT }),
  },
};

/** No other `count` gives the same value. */
export const uniqueValue = (kind: KindName, count: number): string | number =>
  kind === "goal" ? 1 + count / 10 : `Edit ${count}.`;
