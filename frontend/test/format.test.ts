import { ApiFailure, badReply } from "@ride-tracker/core/api";
import { getLocales } from "expo-localization";
import { t } from "../src/i18n";
import { errors } from "../src/i18n/texts/en.json";
import { errorText } from "../src/i18n/errorText";
import { createFormat } from "../src/i18n/format";
import { localeOf, phonePreferences } from "../src/i18n/preferences";

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en" }]),
}));

const metric = createFormat("en-GB", "metric", t);
const imperial = createFormat("en-US", "imperial", t);
const plain = ({ text }) => text.replace(/\s/g, " ");

test.each([
  ["distance", 16_093.44, "16.1 km", "10.0 mi"],
  ["distance", 0, "0.0 km", "0.0 mi"],
  ["kilometers", 3000, "3,000 km", "1,864 mi"],
  ["kilometersDone", 99.999, "99 km", "62 mi"],
  ["kilometersLeft", 0.001, "1 km", "1 mi"],
  ["shortDistance", 123, "120 m", "400 ft"],
  ["shortDistance", 996, "1.0 km", "0.6 mi"],
  ["speed", 32.18688, "32.2 km/h", "20.0 mph"],
  ["height", 304.8, "305 m", "1,000 ft"],
  ["height", -0.1, "0 m", "0 ft"],
  ["weight", 72.5, "72.5 kg", "159.8 lb"],
])("%s of %d", (name, value, inMetric, inImperial) => {
  expect([plain(metric[name](value)), plain(imperial[name](value))]).toEqual([
    inMetric,
    inImperial,
  ]);
});

test("rounding up or down is not fooled by binary fractions", () => {
  expect(metric.kilometersLeft(30 - 29.7, 1).value).toBe("0.3");
  expect(metric.kilometersDone(0.3 - 0.1, 1).value).toBe("0.2");
});

test("what was not measured is a dash without a unit", () => {
  const figures = [
    "distance",
    "shortDistance",
    "speed",
    "height",
    "heartRate",
    "power",
    "percent",
    "duration",
    "roughDuration",
  ];
  for (const unknown of [null, undefined, NaN]) {
    for (const name of figures)
      expect(imperial[name](unknown)).toEqual({ value: "—", text: "—" });
    expect(metric.date(unknown)).toBe("—");
  }
});

test.each([
  [59.9, "0:59", "1 min"],
  [3599, "59:59", "1 h 0 min"],
  [36_425, "10:07:05", "10 h 7 min"],
])("%d seconds", (seconds, exact, rough) => {
  expect([
    metric.duration(seconds).text,
    metric.roughDuration(seconds).text,
  ]).toEqual([exact, rough]);
});

test("numbers and dates follow the locale", () => {
  const german = createFormat("de", "metric", t);
  const day = new Date(2026, 2, 9);
  expect(german.distance(1_234_560).value).toBe("1.234,6");
  expect(german.plainNumber(1234.5, 2)).toBe("1234,5");
  expect([german.date(day), metric.date(day), imperial.date(day)]).toEqual([
    "9. März 2026",
    "9 Mar 2026",
    "Mar 9, 2026",
  ]);
});

test("the default is the phone's first language that the app has, or English", () => {
  getLocales.mockReturnValue([
    { languageCode: "ja", measurementSystem: "us" },
    { languageCode: "de", regionCode: "CH" },
  ]);
  expect(phonePreferences()).toEqual({ language: "de", units: "imperial" });
  expect([localeOf("de"), localeOf("fr")]).toEqual(["de-CH", "fr"]);
  getLocales.mockReturnValue([{ languageCode: "ja" }]);
  expect(phonePreferences()).toEqual({ language: "en", units: "metric" });
});

test.each([
  [badReply(), "unreachable"],
  [new ApiFailure("outage", "http_503", ""), "server"],
  [new ApiFailure("outage", "rate_limited", ""), "rate_limited"],
  [new ApiFailure("refused", "wrong_code", ""), "wrong_code"],
  [new ApiFailure("refused", "constructor", ""), "refused"],
  [new Error("SQLITE_FULL"), "unexpected"],
])("failure %# is told in the rider's words", (error, key) => {
  expect(errorText(error)).toBe(errors[key]);
});
