import fc from "fast-check";
import { expect, test } from "vitest";
import { SENSOR_KINDS } from "../../src/contract";
import { SensorFeed, decodePacket } from "../../src/sensors";
import {
  crankPacket,
  fullPowerPacket,
  heartRatePacket,
  powerPacket,
  wheelPacket,
} from "../support/sensorPackets";

/** A feed that has received one packet a second, from time 0. */
function fed(kind, ...packets) {
  const feed = new SensorFeed(kind, 2000);
  packets.forEach((packet, index) =>
    feed.receive(Uint8Array.from(packet), index * 1000),
  );
  return feed;
}
const after = (kind, ...packets) =>
  fed(kind, ...packets).readingsAt((packets.length - 1) * 1000);

test.each([
  ["one byte", [0x00, 142], 142],
  ["two bytes", [0x01, 142, 0], 142],
  ["with energy and RR intervals", [0x1e, 142, 9, 0, 0xb0, 1], 142],
  ["no skin contact", [0x04, 142], null],
  ["zero", [0x00, 0], null],
  ["the highest plausible", [0x00, 250], 250],
  ["implausible", [0x00, 251], null],
])("heart rate: %s", (_, packet, hr) => {
  expect(after("hr", packet).hr).toBe(hr);
});

test.each([
  [250, 250],
  [-20, 0],
  [3000, 3000],
  [3001, null],
])("%i W reads as %s", (watts, powerW) => {
  expect(after("power", powerPacket(watts)).powerW).toBe(powerW);
});

test("speed needs two packets, and uses the wheel size", () => {
  expect(after("speed_cadence", wheelPacket(10, 0)).speedMs).toBeNull();
  expect(
    after("speed_cadence", wheelPacket(10, 0), wheelPacket(14, 1024)).speedMs,
  ).toBe(8);
});

test("counters and clocks roll over", () => {
  expect(
    after(
      "speed_cadence",
      wheelPacket(2 ** 32 - 1, 65_000),
      wheelPacket(3, 488),
    ).speedMs,
  ).toBe(8);
  expect(
    after("speed_cadence", crankPacket(65_535, 65_000), crankPacket(2, 1512))
      .cadence,
  ).toBe(90);
});

test("a power meter's wheel clock runs twice as fast as its crank clock", () => {
  expect(
    after(
      "power",
      fullPowerPacket(200, [0, 0], [0, 0]),
      fullPowerPacket(210, [4, 2048], [3, 2048]),
    ),
  ).toEqual({ hr: null, powerW: 210, speedMs: 8, cadence: 90 });
});

test.each([
  [2999, 60],
  [3000, 0],
])("%i ms after the last turn, cadence is %i", (ms, cadence) => {
  const feed = fed("speed_cadence", crankPacket(0, 0), crankPacket(1, 1024));
  feed.receive(crankPacket(1, 1024), 1000 + ms);
  expect(feed.readingsAt(1000 + ms).cadence).toBe(cadence);
});

test.each([
  [63_999, 1],
  [64_000, null],
])("after a gap of %i ms, cadence is %s", (ms, cadence) => {
  const feed = fed("speed_cadence", crankPacket(0, 0));
  feed.receive(crankPacket(1, 65_535), ms);
  expect(feed.readingsAt(ms).cadence).toBe(cadence);
});

test("a counter that restarts gives no spike", () => {
  const packets = [
    wheelPacket(900, 0),
    wheelPacket(904, 1024),
    wheelPacket(0, 2048),
  ];
  expect(after("speed_cadence", ...packets).speedMs).toBe(8);
  expect(after("speed_cadence", ...packets, wheelPacket(3, 3072)).speedMs).toBe(
    6,
  );
});

test.each([
  [3999, 140],
  [4000, null],
])("a reading %i ms old is %s", (ms, hr) => {
  expect(fed("hr", heartRatePacket(140)).readingsAt(ms).hr).toBe(hr);
});

test("a late fix gets the reading of its own time, and none after a drop", () => {
  const feed = fed("hr", heartRatePacket(120), heartRatePacket(150));
  feed.drop(1500);
  expect([-1, 500, 1200, 1500].map((t) => feed.readingsAt(t).hr)).toEqual([
    null,
    120,
    150,
    null,
  ]);
});

test("counters start afresh after a drop", () => {
  const feed = fed("speed_cadence", crankPacket(0, 0));
  feed.drop(500);
  feed.receive(crankPacket(2, 1024), 1000);
  expect(feed.readingsAt(1000).cadence).toBeNull();
});

test.each([
  ["hr", Uint8Array.of(0x01, 142, 0)],
  ["speed_cadence", wheelPacket(1, 1)],
  ["speed_cadence", crankPacket(1, 1)],
  ["power", fullPowerPacket(200, [1, 1], [1, 1])],
])("every shortened %s packet is ignored", (kind, packet) => {
  expect(decodePacket(kind, packet)).not.toBeNull();
  for (let length = 0; length < packet.length; length++)
    expect(decodePacket(kind, packet.subarray(0, length))).toBeNull();
});

test("random bytes never throw or give an impossible reading", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SENSOR_KINDS),
      fc.array(fc.uint8Array({ maxLength: 20, size: "max" })),
      (kind, packets) => {
        for (const value of Object.values(after(kind, ...packets)))
          expect(value === null || (value >= 0 && value <= 3000)).toBe(true);
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});
