import { PRECISION, type Measurement, type TrackPoint } from "./point";

export class DamagedTrackError extends Error {
  constructor(cause: string) {
    super(`The track is damaged: ${cause}.`);
  }
}

interface Column {
  field: Measurement;
  optional: boolean;
  /** Time and position change steadily, so each step is predicted to equal the last. */
  steady: boolean;
}

// The order is part of the stored format.
const COLUMNS: Column[] = [
  { field: "t", optional: false, steady: true },
  { field: "lat", optional: false, steady: true },
  { field: "lon", optional: false, steady: true },
  { field: "altM", optional: true, steady: false },
  { field: "speedMs", optional: true, steady: false },
  { field: "hr", optional: true, steady: false },
  { field: "cadence", optional: true, steady: false },
  { field: "powerW", optional: true, steady: false },
];

const MAX_VARINT_BYTES = 8;
/** The widest varint of each column, and the pause flag. */
export const MAX_BYTES_PER_POINT = 8 + 5 + 5 + 3 + 3 + 2 + 2 + 2 + 1;

/**
 * One column per field, then the pause flags. Each value is a varint: 0 for
 * "not measured", otherwise 1 + the zigzag of its distance from the prediction.
 */
export function writeColumns(points: readonly TrackPoint[]): Uint8Array[] {
  const bytes = new Uint8Array(points.length * MAX_BYTES_PER_POINT);
  const columns: Uint8Array[] = [];
  let end = 0;
  for (const { field, steady } of COLUMNS) {
    const { scale, min, max } = PRECISION[field];
    const start = end;
    let previous = 0;
    let step = 0;
    for (let index = 0; index < points.length; index++) {
      const reading = points[index][field];
      let code = 0;
      if (reading !== null) {
        if (!(reading >= min && reading <= max)) {
          throw new DamagedTrackError(`${field} is out of range`);
        }
        const value = Math.round(reading * scale);
        const miss = value - previous - step;
        if (steady && index > 0) step = value - previous;
        previous = value;
        code = miss < 0 ? -2 * miss : 2 * miss + 1;
      }
      // Arithmetic, not shifts: a time does not fit in 32 bits.
      for (; code > 127; code = Math.floor(code / 128)) {
        bytes[end++] = (code % 128) + 128;
      }
      bytes[end++] = code;
    }
    columns.push(bytes.subarray(start, end));
  }
  columns.push(Uint8Array.from(points, (point) => (point.afterPause ? 1 : 0)));
  return columns;
}

/** Checks `count` points, and fills `points` with them if it is given. */
export function readColumns(
  bytes: Uint8Array,
  count: number,
  points?: TrackPoint[],
): void {
  let offset = 0;
  for (const { field, optional, steady } of COLUMNS) {
    const { scale, min, max } = PRECISION[field];
    let previous = 0;
    let step = 0;
    for (let index = 0; index < count; index++) {
      let code = bytes[offset++];
      if (code > 127) {
        const limit = offset + MAX_VARINT_BYTES - 1;
        let byte = code;
        code -= 128;
        for (let weight = 128; byte > 127; weight *= 128) {
          byte = offset < limit ? bytes[offset++] : NaN;
          code += (byte % 128) * weight;
        }
      }
      if (code === 0 && optional) continue;
      const value =
        previous + step + (code % 2 === 0 ? -code / 2 : (code - 1) / 2);
      const reading = value / scale;
      // Also catches reading past the end, which gives NaN.
      if (!(code > 0 && reading >= min && reading <= max)) {
        throw new DamagedTrackError(`${field} is missing or out of range`);
      }
      if (steady && index > 0) step = value - previous;
      previous = value;
      if (points) points[index][field] = reading;
    }
  }
  if (bytes.length - offset !== count) {
    throw new DamagedTrackError("its length does not match its point count");
  }
  points?.forEach((point, index) => {
    point.afterPause = bytes[offset + index] !== 0;
  });
}
