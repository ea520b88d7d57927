import { FitEncoder } from "fit-file-parser/encoder";
import { concatBytes, viewOf, type TrackPoint } from "../../src/track";

// The library's encoder writes neither big-endian files, developer fields nor compressed times.

export interface FitOptions {
  bigEndian?: boolean;
  /** Only the enhanced altitude and speed fields. */
  enhanced?: boolean;
  /** A developer field that is named like a standard one. */
  developerField?: boolean;
  compressedTimes?: boolean;
  /** FIT's number for it, where 2 is cycling. */
  sport?: number;
}

const ENUM = { type: 0x00, size: 1 };
const UINT8 = { type: 0x02, size: 1 };
const LETTER = { type: 0x07, size: 1 };
const UINT16 = { type: 0x84, size: 2 };
const SINT32 = { type: 0x85, size: 4 };
const UINT32 = { type: 0x86, size: 4 };
type Field = [number, typeof ENUM, number | null];

const SESSION = 18;
const RECORD = 20;
const EVENT = 21;
const FIELD_DESCRIPTION = 206;
const TIMER_START = 0;
const TIMER_STOP_ALL = 4;

const fitTime = (t: number): number => FitEncoder.toFitTimestamp(new Date(t));
const semicircles = (degrees: number): number | null =>
  Number.isNaN(degrees) ? null : Math.round((degrees * 2 ** 31) / 180);

function recordFields(point: TrackPoint, enhanced?: boolean): Field[] {
  const { altM, speedMs } = point;
  const altitude = altM === null ? null : Math.round((altM + 500) * 5);
  const speed = speedMs === null ? null : Math.round(speedMs * 1000);
  return [
    [0, SINT32, semicircles(point.lat)],
    [1, SINT32, semicircles(point.lon)],
    enhanced ? [78, UINT32, altitude] : [2, UINT16, altitude],
    enhanced ? [73, UINT32, speed] : [6, UINT16, speed],
    [3, UINT8, point.hr],
    [4, UINT8, point.cadence],
    [7, UINT16, point.powerW],
  ];
}

/** An activity file. A point whose position is NaN is written without one. */
export function fitFile(
  points: readonly TrackPoint[],
  options: FitOptions = {},
): Uint8Array {
  const data: number[] = [];
  const defined = new Set<number>();
  const put = (value: number, size: number): void => {
    for (let index = 0; index < size; index++) {
      const byte = options.bigEndian ? size - 1 - index : index;
      data.push((value >> (8 * byte)) & 255);
    }
  };
  const message = (
    id: number,
    globalNumber: number,
    fields: Field[],
    header = id,
  ): void => {
    const developer = options.developerField && globalNumber === RECORD;
    if (!defined.has(id)) {
      defined.add(id);
      data.push((developer ? 0x60 : 0x40) | id, 0, options.bigEndian ? 1 : 0);
      put(globalNumber, 2);
      data.push(fields.length);
      for (const [number, { type, size }] of fields)
        data.push(number, size, type);
      if (developer) data.push(1, 0, 1, 0);
    }
    data.push(header);
    for (const [, base, value] of fields)
      put(value ?? (base === SINT32 ? 2 ** 31 - 1 : -1), base.size);
    if (developer) data.push(99);
  };
  const timer = (t: number, type: number): void =>
    message(2, EVENT, [
      [253, UINT32, fitTime(t)],
      [0, ENUM, 0],
      [1, ENUM, type],
    ]);

  if (options.developerField) {
    const name = [..."power"].map((letter) => letter.charCodeAt(0));
    data.push(0x43, 0, 0, FIELD_DESCRIPTION, 0, 4);
    data.push(0, 1, UINT8.type, 1, 1, UINT8.type, 2, 1, UINT8.type);
    data.push(3, name.length, LETTER.type, 3, 0, 0, UINT8.type, ...name);
  }
  points.forEach((point, index) => {
    if (point.afterPause) timer(points[index - 1].t, TIMER_STOP_ALL);
    if (point.afterPause || index === 0) timer(point.t, TIMER_START);
    const time = fitTime(point.t);
    const fields = recordFields(point, options.enhanced);
    if (options.compressedTimes && index % 100 > 0)
      message(1, RECORD, fields, 0x80 | (1 << 5) | (time & 31));
    else message(0, RECORD, [[253, UINT32, time], ...fields]);
  });

  if (options.sport) message(4, SESSION, [[5, ENUM, options.sport]]);

  const header = Uint8Array.from([
    14, 32, 0, 8, 0, 0, 0, 0, 46, 70, 73, 84, 0, 0,
  ]);
  const file = concatBytes([header, Uint8Array.from(data), new Uint8Array(2)]);
  viewOf(file).setUint32(4, data.length, true);
  const crc = FitEncoder.calculateCRC(file.subarray(0, -2));
  viewOf(file).setUint16(file.length - 2, crc, true);
  return file;
}
