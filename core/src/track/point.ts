/** `null` means not measured. */
export interface TrackPoint {
  /** Milliseconds since 1970. */
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  /** The device's own reading. */
  speedMs: number | null;
  hr: number | null;
  cadence: number | null;
  powerW: number | null;
  /** The first point after a manual pause; the step to it is never bridged. */
  afterPause: boolean;
}

export type Measurement = Exclude<keyof TrackPoint, "afterPause">;

export interface Precision {
  /** Stored steps per unit. */
  scale: number;
  min: number;
  max: number;
}

export const PRECISION: Record<Measurement, Precision> = {
  t: { scale: 1, min: 0, max: Date.UTC(9999, 0) },
  lat: { scale: 1e6, min: -90, max: 90 },
  lon: { scale: 1e6, min: -180, max: 180 },
  altM: { scale: 10, min: -1000, max: 20_000 },
  speedMs: { scale: 100, min: 0, max: 400 },
  hr: { scale: 1, min: 1, max: 300 },
  cadence: { scale: 1, min: 0, max: 400 },
  powerW: { scale: 1, min: 0, max: 5000 },
};

function round(
  value: number | null | undefined,
  precision: Precision,
): number | null {
  if (value == null || !(value >= precision.min && value <= precision.max))
    return null;
  // Adding 0 turns -0, which the encoding cannot hold, into 0.
  return Math.round(value * precision.scale) / precision.scale + 0;
}

export function blankPoint(t: number, lat: number, lon: number): TrackPoint {
  return {
    t,
    lat,
    lon,
    altM: null,
    speedMs: null,
    hr: null,
    cadence: null,
    powerW: null,
    afterPause: false,
  };
}

/**
 * Rounds a point, in place, to what is stored. An impossible reading becomes `null`;
 * an impossible time or coordinate gives no point at all.
 */
export function roundPoint(point: TrackPoint): TrackPoint | null {
  const t = round(point.t, PRECISION.t);
  const lat = round(point.lat, PRECISION.lat);
  const lon = round(point.lon, PRECISION.lon);
  if (t === null || lat === null || lon === null) return null;
  point.t = t;
  point.lat = lat;
  point.lon = lon;
  point.altM = round(point.altM, PRECISION.altM);
  point.speedMs = round(point.speedMs, PRECISION.speedMs);
  point.hr = round(point.hr, PRECISION.hr);
  point.cadence = round(point.cadence, PRECISION.cadence);
  point.powerW = round(point.powerW, PRECISION.powerW);
  return point;
}

type RawPoint = Pick<TrackPoint, "t" | "lat" | "lon"> & Partial<TrackPoint>;

/** A rounded copy, with a point's fields and no others. */
export function toTrackPoint(raw: RawPoint): TrackPoint | null {
  return roundPoint({
    t: raw.t,
    lat: raw.lat,
    lon: raw.lon,
    altM: raw.altM ?? null,
    speedMs: raw.speedMs ?? null,
    hr: raw.hr ?? null,
    cadence: raw.cadence ?? null,
    powerW: raw.powerW ?? null,
    afterPause: raw.afterPause ?? false,
  });
}
