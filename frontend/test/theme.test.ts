import chroma from "chroma-js";
import { THEMES } from "../src/constants/theme";

const TEXT_ON_GROUND = [
  ...["text", "secondary", "danger"].flatMap((ink) =>
    ["page", "card", "field"].map((ground) => [ink, ground]),
  ),
  ["onAccent", "accent"],
  ["onDanger", "dangerFill"],
];

describe.each(Object.entries(THEMES))("the %s theme", (_, { colors }) => {
  test.each(TEXT_ON_GROUND)("%s on %s has a contrast of 4.5", (ink, ground) => {
    expect(chroma.contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
