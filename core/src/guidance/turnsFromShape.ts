import type { Turn, TurnType } from "../contract";
import {
  bearingBetween,
  degreesBetween,
  partWay,
  simplifyLine,
  type Position,
} from "../geo";
import { firstIndexWhere } from "./search";

const GPS_WOBBLE_M = 8;
/** Directions are taken over this far before and after a corner. */
const LEG_M = 30;
const GENTLEST_TURN_DEGREES = 40;

/** `null` for a bend too gentle to mention. */
export function turnTypeOf(clockwiseDegrees: number): TurnType | null {
  const side = clockwiseDegrees > 0 ? "right" : "left";
  const degrees = Math.abs(clockwiseDegrees);
  if (degrees < GENTLEST_TURN_DEGREES) return null;
  if (degrees >= 160) return "u_turn";
  if (degrees >= 125) return `sharp_${side}`;
  return degrees >= 55 ? side : `slight_${side}`;
}

/** The turns of a route that came without any, such as an imported track. */
export function turnsFromShape(
  points: readonly Position[],
  alongM: readonly number[],
): Turn[] {
  const lengthM = alongM[alongM.length - 1];
  const placeAt = (meters: number): Position => {
    const end = firstIndexWhere(alongM, (along) => along >= meters);
    const share = (meters - alongM[end - 1]) / (alongM[end] - alongM[end - 1]);
    return partWay(points[end - 1], points[end], share);
  };

  const bends: { index: number; degrees: number; type: TurnType }[] = [];
  const numbered = points.map((point, index) => ({ ...point, index }));
  for (const { index } of simplifyLine(numbered, GPS_WOBBLE_M)) {
    const here = alongM[index];
    if (here <= LEG_M || here + LEG_M >= lengthM) continue;
    const degrees = degreesBetween(
      bearingBetween(placeAt(here - LEG_M), points[index]),
      bearingBetween(points[index], placeAt(here + LEG_M)),
    );
    const type = turnTypeOf(degrees);
    if (!type) continue;
    // Several points of one corner may see the bend; the sharpest stands for them all.
    const last = bends.at(-1);
    const sameCorner =
      last &&
      here - alongM[last.index] <= LEG_M &&
      Math.abs(degreesBetween(last.degrees, degrees)) < 90;
    if (!sameCorner) bends.push({ index, degrees, type });
    else if (Math.abs(degrees) > Math.abs(last.degrees))
      bends[bends.length - 1] = { index, degrees, type };
  }
  return bends.map(({ index, type }) => ({ index, type, street: null }));
}
