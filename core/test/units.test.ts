import fc from "fast-check";
import { expect, test } from "vitest";
import { LANGUAGES } from "../src/contract";
import { parseTypedNumber, toShown, toStored } from "../src/units";

test.each([
  ["72,5", 72.5],
  ["72.5", 72.5],
  [" 72 ", 72],
  ["72,", 72],
  [",5", 0.5],
  ["0,125", 0.125],
  ["1234,567", 1234.567],
  ["-3", -3],
  ["−3,5", -3.5],
  ["3 000", 3000],
  ["3\u202f000,5", 3000.5],
  ["3'000", 3000],
  ["1,234.5", 1234.5],
  ["1.234,5", 1234.5],
  ["1.234.567", 1234567],
  ["", null],
  ["  ", null],
])("%j is read as %j", (typed, value) => {
  expect(parseTypedNumber(typed)).toEqual({ value });
});

test.each(["1,234", "3.000", "72,500", "-1.234"])(
  "%j can be read two ways",
  (typed) => {
    expect(parseTypedNumber(typed)).toEqual({ problem: "ambiguousNumber" });
  },
);

test.each([
  "abc",
  "72kg",
  "1e3",
  "0x10",
  "Infinity",
  "-",
  ",",
  "1,2,3",
  "7 2",
  "1.234.5",
  "--1",
])("%j is no number", (typed) => {
  expect(parseTypedNumber(typed)).toEqual({ problem: "notANumber" });
});

test("a number written in any of our languages is read right or questioned, never misread", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LANGUAGES),
      fc.nat(1e9),
      fc.nat(3),
      (locale, digits, decimals) => {
        const value = digits / 10 ** decimals;
        const read = parseTypedNumber(value.toLocaleString(locale));
        expect([{ value }, { problem: "ambiguousNumber" }]).toContainEqual(
          read,
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ["km", 160.9344, 100],
  ["kmh", 32.18688, 20],
  ["m", 304.8, 1000],
  ["mm", 2032, 80],
  ["kg", 68.0388555, 150],
])("%s converts both ways", (unit, metric, imperial) => {
  expect(toShown(metric, unit, "imperial")).toBeCloseTo(imperial, 6);
  expect(toStored(imperial, unit, "imperial")).toBeCloseTo(metric, 6);
  expect(toShown(metric, unit, "metric")).toBe(metric);
});
