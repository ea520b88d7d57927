import { MINUTE_MS } from "@ride-tracker/core/ride";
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
] as const;
export type Fate = (typeof FATES)[number];

const phone = fc.nat(PHONE_COUNT - 1);
/** Picks among the records that the phone holds when the step runs. */
const pick = fc.nat(3);
const kind = fc.constantFrom("ride" as const, "ride" as const, "bike" as const);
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
  step(4, "save", { phone, kind }),
  step(10, "edit", {
    phone,
    kind,
    pick,
    field: fc.constantFrom("name" as const, "notes" as const),
  }),
  step(6, "togglePublic", { phone, pick }),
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
);

export const anyScenario = fc.record({
  skewsMs: fc.array(skewMs, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
  steps: fc.array(anyStep, { maxLength: 60, size: "max" }),
});

export type Scenario =
  typeof anyScenario extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Scenario["steps"][number];
