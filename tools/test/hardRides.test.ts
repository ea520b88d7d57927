import { HARD_RIDES } from "@ride-tracker/core/testing/realRides";
import { sharedPath } from "@ride-tracker/core/testing/sharedData";
import { describe, expect, test } from "vitest";
import { inTemporaryFolder } from "../src/temporaryFolder";
import { complaintOf, ride } from "./support/ride";

const files = Object.entries(HARD_RIDES);

describe.skipIf(files.length === 0).each(["inspect", "replay"])(
  "ride %s",
  (command) => {
    test.each(files)("%s", (name, ranges) =>
      inTemporaryFolder(async (folder) => {
        const options = command === "replay" ? ["--data", folder] : [];
        const words = [command, sharedPath(`hard-rides/${name}`), ...options];
        if (ranges.routeOnly)
          return expect(await complaintOf(...words)).toMatch(
            /only be imported as a route/,
          );
        const figures = await ride(...words);
        for (const [field, [least, most]] of Object.entries(ranges)) {
          expect(figures[field], field).toBeGreaterThanOrEqual(least);
          expect(figures[field], field).toBeLessThanOrEqual(most);
        }
      }),
    );
  },
);
