import { KIND_NAMES } from "@ride-tracker/core/contract";
import { MINUTE_MS } from "@ride-tracker/core/time";
import fc from "fast-check";

const PHONE_COUNT = 3;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

/** What the network or the server does to one request. */
const FATES = [
  "delivered",
  "lostRequest",
  "lostReply",
  "repeated",
  "lateRequest",
  "lateReply",
  "unavailable",
  "tooMany",
  "loginPage",
  "refused",
  "blocked",
] as const;
export type Fate = (typeof FATES)[number];

/** Picks among the phones that there are when the step runs. */
const phone = fc.nat(11);
/** Picks among the records that the phone holds when the step runs. */
const pick = fc.nat(3);
const kind = fc.oneof(
  { weight: 3, arbitrary: fc.constant("ride" as const) },
  { weight: 2, arbitrary: fc.constantFrom(...KIND_NAMES) },
);
const skewMs = fc.constantFrom(0, 0, 0, YEAR_MS, -YEAR_MS, 5 * MINUTE_MS);

function step<Action extends string, Fields extends object>(
  weight: number,
  action: Action,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
): { weight: number; arbitrary: fc.Arbitrary<{ action: Action } & Fields> } {
  return {
    weight,
    arbitrary: fc
      .record(fields)
      .map((values) => ({ action, ...values }) as { action: Action } & Fields),
  };
}

const anyStep = fc.oneof(
  step(6, "save", { phone, kind, large: fc.boolean() }),
  step(10, "edit", {
    phone,
    kind,
    pick,
    notes: fc.boolean(),
  }),
  step(6, "togglePublic", {
    phone,
    pick,
    kind: fc.constantFrom("ride" as const, "ride" as const, "profile" as const),
  }),
  step(1, "delete", { phone, kind, pick }),
  step(8, "open", { phone }),
  step(5, "toggleConnection", { phone }),
  step(7, "misbehave", {
    phone,
    fates: fc.array(fc.constantFrom(...FATES), { minLength: 1, maxLength: 3 }),
  }),
  step(3, "releaseLate", { pick }),
  step(2, "kill", {
    phone,
    afterStatements: fc.nat(40),
    keepsSchedule: fc.boolean(),
  }),
  step(1, "setClock", { phone, skewMs }),
  step(2, "wait", { ms: fc.constantFrom(MINUTE_MS, 40 * MINUTE_MS) }),
  step(1, "backUp", {}),
  step(1, "restore", {}),
  step(1, "copyPhone", { phone }),
  step(2, "cutLink", {
    phone,
    afterBytes: fc.constantFrom(4000, 7000, Infinity),
  }),
  step(1, "breakRecord", { pick, status: fc.constantFrom(502, null) }),
  step(1, "writeAsLaterRelease", { pick, readable: fc.boolean() }),
);

export const anyScenario = fc.record({
  skewsMs: fc.array(skewMs, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
  steps: fc.array(anyStep, { maxLength: 60, size: "max" }),
});

export type Scenario =
  typeof anyScenario extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Scenario["steps"][number];
