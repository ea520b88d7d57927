import { SECOND_MS } from "./units";

const HYSTERESIS_M = 3;
/** Seconds of smoothing for each meter of noise. */
const SMOOTHING_SEC_PER_M = 120;
const MAX_SMOOTHING_SEC = 90;
/** The noise is averaged over about this many readings. */
const NOISE_READINGS = 120;
/** A change of height over a pause is real when it is this many times the noise. */
const REAL_CHANGE = 3;

export interface Climb {
  readings: number;
  /** The last reading, and the change that led to it in meters a second. */
  altM: number;
  rate: number;
  /** How far a reading typically falls from the trend of the two before it. */
  noiseM: number;
  smoothM: number;
  /** The top of the current climb, or the lowest point since the last one. */
  turnM: number;
  climbing: boolean;
  afterBreak: boolean;
  ascentM: number;
}

export function startClimb(): Climb {
  return {
    readings: 0,
    altM: 0,
    rate: 0,
    noiseM: 0,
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

function countRise(climb: Climb): void {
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

/** Takes an altitude reached after `ms` of riding. */
export function addAltitude(climb: Climb, altM: number, ms: number): void {
  if (climb.readings === 0) {
    climb.altM = climb.smoothM = climb.turnM = altM;
    climb.readings = 1;
    climb.afterBreak = false;
    return;
  }
  if (climb.afterBreak) return skipBreak(climb, altM);

  const sec = ms / SECOND_MS;
  const rate = (altM - climb.altM) / sec;
  const surprise = Math.abs(rate - climb.rate);
  climb.noiseM +=
    (surprise - climb.noiseM) / Math.min(climb.readings++, NOISE_READINGS);
  climb.altM = altM;
  climb.rate = rate;

  const smoothingSec = Math.min(
    SMOOTHING_SEC_PER_M * climb.noiseM,
    MAX_SMOOTHING_SEC,
  );
  const weight = Math.max(sec / (sec + smoothingSec), 1 / climb.readings);
  climb.smoothM += weight * (altM - climb.smoothM);
  countRise(climb);
}
