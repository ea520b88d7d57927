import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../src/geo";
import { KMH_PER_MS } from "../../src/ride";
import { toTrackPoint, type TrackPoint } from "../../src/track";
import { phoneGps } from "./phoneGps";
import { RIDE_START, seededNoise } from "./rides";

const LATITUDE = 47;
const ACCELERATION_MS2 = 0.8;
const BRAKING_MS2 = 2;
const PUSH_KMH = 3;

/** A winding route with stops and pushes, second by second, and its true figures. */
function trueRide(random: (least: number, most: number) => number) {
  const points: TrackPoint[] = [];
  const truth = { distanceM: 0, riddenSec: 0, pushedSec: 0, maxKmh: 0 };
  let [north, east, heading, turning, speedMs] = [0, 0, 0, 0, 0];
  const go = (kmh: number, seconds: number) => {
    for (let second = 0; second < seconds; second++) {
      speedMs += Math.max(
        -BRAKING_MS2,
        Math.min(kmh / KMH_PER_MS - speedMs, ACCELERATION_MS2),
      );
      // Bends of 60 m radius or more, and a corner now and then.
      if (random(0, 1) < 0.1) turning = random(-1, 1) / 60;
      heading +=
        speedMs * turning + (random(0, 800) < speedMs ? random(-1.6, 1.6) : 0);
      north += speedMs * Math.cos(heading);
      east += speedMs * Math.sin(heading);
      truth.distanceM += speedMs;
      truth.maxKmh = Math.max(truth.maxKmh, speedMs * KMH_PER_MS);
      if (speedMs > 0) truth[kmh === PUSH_KMH ? "pushedSec" : "riddenSec"]++;
      points.push(
        toTrackPoint({
          t: RIDE_START + points.length * 1000,
          lat: LATITUDE + north / METERS_PER_DEGREE,
          lon:
            9 +
            east / METERS_PER_DEGREE / Math.cos(LATITUDE * RADIANS_PER_DEGREE),
          speedMs,
        })!,
      );
    }
  };
  const cruiseKmh = random(14, 30);
  for (let leg = 0; leg < 10; leg++) {
    go(cruiseKmh * random(0.7, 1.1), random(60, 200));
    go(cruiseKmh * random(1, 1.6), random(50, 90));
    const event = random(0, 1);
    if (event < 0.5) go(0, random(20, event < 0.1 ? 900 : 90));
    if (event < 0.5 && event > 0.4) go(PUSH_KMH, random(120, 400));
  }
  go(cruiseKmh, 60);
  return { points, truth };
}

/** A made-up ride as one of many phones would record it. The same seed gives the same ride. */
export function phoneRide(seed: number) {
  const noise = seededNoise(seed);
  const random = (least: number, most: number) =>
    least + ((noise() + 1) / 2) * (most - least);
  const pick = <T>(...choices: T[]): T =>
    choices[Math.floor(random(0, choices.length))];
  random(0, 1);
  const phone = {
    driftM: random(1, 4),
    jitterM: random(0, 1),
    speed: pick("measured", "measured", "zero", "none") as
      "measured" | "zero" | "none",
    everySec: pick(1, 1, 1, 2, 3, 5, 6),
    /** Now and then the position sticks for up to so long. */
    stickSec: pick(0, 0, 4, 20),
  };
  const { points, truth } = trueRide(random);
  const receive = phoneGps(phone, seed);
  let last: TrackPoint;
  let stuckUntil = 0;
  const fixes = points
    .map((point, second) => {
      const fix = toTrackPoint({ ...point, ...receive(point) })!;
      if (second < stuckUntil) return { ...last, t: point.t };
      if (random(0, 200) < 1) stuckUntil = second + random(0, phone.stickSec);
      return (last = fix);
    })
    .filter((_, second) => second % phone.everySec === 0);
  return { fixes, truth, phone };
}

/** As shares of the truth. A push is at a speed between the timer's thresholds, so its time may count or not. */
export function errorsOf(
  { distanceM, movingSec, maxKmh },
  truth: ReturnType<typeof trueRide>["truth"],
) {
  const nearestSec = Math.max(
    truth.riddenSec,
    Math.min(movingSec, truth.riddenSec + truth.pushedSec),
  );
  return {
    distance: distanceM / truth.distanceM - 1,
    time: movingSec / nearestSec - 1,
    topSpeed: maxKmh / truth.maxKmh - 1,
  };
}
