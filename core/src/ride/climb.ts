import { SECOND_MS } from "../time";

const HYSTERESIS_M = 3;
/** Seconds of smoothing for each meter of noise, when the noise is as large as the terrain's trend. */
const SMOOTHING_SEC_PER_M = 1.3;
const MAX_SMOOTHING_SEC = 120;
const TREND_SEC = 10;
/** Noise and terrain are averaged over about this many readings. */
const AVERAGED_READINGS = 240;
/** A change of height over a pause is real when it is this many times the noise. */
const REAL_CHANGE = 3;
const LEAST_STEP_M = 12;
const STEEPEST_GRADE = 0.5;
const FASTEST_CLIMB_MS = 1.5;

interface Hysteresis {
  smoothM: number;
  /** The top of the current climb, or the lowest point since the last one. */
  turnM: number;
  climbing: boolean;
  ascentM: number;
}

export interface Climb extends Hysteresis {
  readings: number;
  /** The last reading, and the change that led to it in meters a second. */
  altM: number;
  rate: number;
  /** How far a reading typically falls from the trend of the two before it. */
  noiseM: number;
  /** The rate over the last few seconds, and its typical size. Hills sustain one; noise does not. */
  trend: number;
  terrain: number;
  afterBreak: boolean;
}

export function startClimb(): Climb {
  return {
    readings: 0,
    altM: 0,
    rate: 0,
    noiseM: 0,
    trend: 0,
    terrain: 0,
    smoothM: 0,
    turnM: 0,
    climbing: false,
    afterBreak: false,
    ascentM: 0,
  };
}

/** Height gained while standing, paused or carried is not ridden. */
function skipBreak(climb: Climb, altM: number): void {
  const change = altM - climb.altM;
  if (Math.abs(change) > REAL_CHANGE * climb.noiseM) {
    climb.smoothM += change;
    climb.turnM += change;
  }
  climb.altM = altM;
  climb.afterBreak = false;
}

function countRise(climb: Hysteresis): void {
  const rise = climb.smoothM - climb.turnM;
  if (rise >= (climb.climbing ? 0 : HYSTERESIS_M)) {
    climb.climbing = true;
    climb.ascentM += rise;
    climb.turnM = climb.smoothM;
  } else if (rise <= (climb.climbing ? -HYSTERESIS_M : 0)) {
    climb.climbing = false;
    climb.turnM = climb.smoothM;
  }
}

/** Heights of 0, or on another datum, begin and end with a step that nobody could ride. */
function isStep(
  { altM: fromM, noiseM }: Climb,
  altM: number,
  meters: number,
  sec: number,
): boolean {
  const rideableM = Math.min(STEEPEST_GRADE * meters, FASTEST_CLIMB_MS * sec);
  return (
    Math.abs(altM - fromM) > LEAST_STEP_M + REAL_CHANGE * noiseM + rideableM
  );
}

/** Takes an altitude reached after so many `meters` and `ms`. */
export function addAltitude(
  climb: Climb,
  altM: number,
  meters: number,
  ms: number,
): void {
  if (climb.readings === 0) {
    climb.altM = climb.smoothM = climb.turnM = altM;
    climb.readings = 1;
    climb.afterBreak = false;
    return;
  }
  const sec = ms / SECOND_MS;
  if (climb.afterBreak || isStep(climb, altM, meters, sec))
    return skipBreak(climb, altM);

  const rate = (altM - climb.altM) / sec;
  const averaged = Math.min(climb.readings++, AVERAGED_READINGS);
  climb.noiseM += (Math.abs(rate - climb.rate) - climb.noiseM) / averaged;
  climb.trend += ((rate - climb.trend) * sec) / (sec + TREND_SEC);
  climb.terrain += (Math.abs(climb.trend) - climb.terrain) / averaged;
  climb.altM = altM;
  climb.rate = rate;

  const roughness = climb.terrain > 0 ? climb.noiseM / climb.terrain : 0;
  const smoothingSec = Math.min(
    SMOOTHING_SEC_PER_M * climb.noiseM * roughness ** 3,
    MAX_SMOOTHING_SEC,
  );
  const weight = Math.max(sec / (sec + smoothingSec), 1 / climb.readings);
  climb.smoothM += weight * (altM - climb.smoothM);
  countRise(climb);
}

/** The ascent along heights that come from a map, and so need no smoothing. */
export function ascentOf(altitudes: readonly (number | null)[]): number | null {
  let climb: Hysteresis | null = null;
  for (const altM of altitudes) {
    if (altM === null) continue;
    climb ??= { smoothM: altM, turnM: altM, climbing: false, ascentM: 0 };
    climb.smoothM = altM;
    countRise(climb);
  }
  return climb && Math.round(climb.ascentM);
}
