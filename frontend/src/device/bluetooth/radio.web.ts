import type { Radio } from "@ride-tracker/core/sensors";

/** Browsers get no sensors; the Sensors screen says so. */
export const radio: Radio = {
  scan: () => () => undefined,
  link: () => () => undefined,
};
