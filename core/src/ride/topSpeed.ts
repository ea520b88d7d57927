import { metersBetween, type Position } from "../geo";
import type { TrackPoint } from "../track";
import { deviceKmh, isSamePlace } from "./speed";
import { kmhOver } from "./units";
import { SECOND_MS } from "../time";

/** A position that slips or catches up makes a few seconds look fast, but not this many. */
const HELD_MS = 5 * SECOND_MS;
/** The hardest that a rider speeds up, in km/h each second. */
const MAX_GAIN_KMH = 4;
/** A reading stands if a neighbor or the positions come this near to it… */
const NEAR_SHARE = 0.85;
/** …and the positions around it are not slower than this. */
const DENIED_SHARE = 0.5;

interface Sample extends Position {
  t: number;
  /** Of the step that led here, and the device's reading. */
  stepKmh: number;
  readKmh: number;
}

/** The fastest that the rider really went. */
export interface TopSpeed {
  /** The last few seconds of riding, oldest first. */
  samples: Sample[];
  riddenTo: number | null;
  /** The most that the rider can have reached by now. */
  reachableKmh: number;
  readKmh: number;
  heldKmh: number;
  /** Riding time that had a reading from the device. */
  readMs: number;
}

export function startTopSpeed(): TopSpeed {
  return {
    samples: [],
    riddenTo: null,
    reachableKmh: 0,
    readKmh: 0,
    heldKmh: 0,
    readMs: 0,
  };
}

const chordKmh = (from: Sample, to: Sample): number =>
  kmhOver(metersBetween(from, to), to.t - from.t);

/** Judges the reading before the newest, which now has both neighbors. */
function noteReading(top: TopSpeed): void {
  const { samples } = top;
  if (samples.length < 3 || samples[samples.length - 2].readKmh <= top.readKmh)
    return;
  const [before, { readKmh }, after] = samples.slice(-3);
  const byPositions = Math.max(
    chordKmh(before, after),
    chordKmh(samples[0], after),
  );
  const support = Math.max(before.readKmh, after.readKmh, byPositions);
  if (support >= NEAR_SHARE * readKmh && byPositions >= DENIED_SHARE * readKmh)
    top.readKmh = readKmh;
}

function noteHeldSpeed(top: TopSpeed): void {
  const { samples } = top;
  const newest = samples[samples.length - 1];
  if (samples.length < 3 || newest.t - samples[0].t < HELD_MS) return;
  let kmh = top.reachableKmh;
  for (let index = 1; index < samples.length; index++)
    kmh = Math.min(kmh, samples[index].stepKmh);
  if (kmh > top.heldKmh)
    top.heldKmh = Math.max(
      top.heldKmh,
      Math.min(kmh, chordKmh(samples[0], newest)),
    );
}

/** Takes each ridden step. */
export function addSpeed(
  top: TopSpeed,
  from: TrackPoint,
  to: TrackPoint,
  ms: number,
): void {
  const readKmh = deviceKmh(to) ?? 0;
  if (readKmh > 0) top.readMs += ms;
  const isJoined = from.t === top.riddenTo;
  top.riddenTo = to.t;
  if (!isJoined)
    top.samples = [
      {
        t: from.t,
        lat: from.lat,
        lon: from.lon,
        stepKmh: 0,
        readKmh: deviceKmh(from) ?? 0,
      },
    ];
  if (isSamePlace(from, to)) return;
  const { samples } = top;
  const last = samples[samples.length - 1];
  const sample = { t: to.t, lat: to.lat, lon: to.lon, stepKmh: 0, readKmh };
  sample.stepKmh = chordKmh(last, sample);
  top.reachableKmh = Math.min(
    sample.stepKmh,
    top.reachableKmh + (MAX_GAIN_KMH * (to.t - last.t)) / SECOND_MS,
  );
  samples.push(sample);
  while (samples.length > 3 && to.t - samples[1].t >= HELD_MS) samples.shift();
  noteReading(top);
  if (readKmh === 0) noteHeldSpeed(top);
}

/** The device's word, if it had one for most of the ride. */
export function topKmh(
  { readKmh, heldKmh, readMs }: TopSpeed,
  movingMs: number,
): number {
  return readMs > movingMs / 2 ? readKmh : Math.max(readKmh, heldKmh);
}
