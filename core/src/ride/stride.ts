import { metersBetween, type Position } from "../geo";

/** Long enough that a fix's error is small beside it, short enough to follow a bend. */
const STRIDE_M = 8;
/** A fix this far from the farthest, and no farther on, shows a turn and not an error. */
const TURN_M = 4;

/** Distance is measured in straight strides: at walking pace, single steps mostly zigzag. */
export interface Stride {
  start: Position;
  farthest: Position;
  meters: number;
}

const placeOf = ({ lat, lon }: Position): Position => ({ lat, lon });

export function startStride(at: Position): Stride {
  const start = placeOf(at);
  return { start, farthest: start, meters: 0 };
}

/** Returns the meters gained by a step of `stepM` to `to`, and changes `stride`. */
export function extendStride(
  stride: Stride,
  to: Position,
  stepM: number,
): number {
  const reachM = stride.meters === 0 ? stepM : metersBetween(stride.start, to);
  let gainedM = reachM - stride.meters;
  if (gainedM > 0) {
    stride.meters = reachM;
  } else {
    gainedM = metersBetween(stride.farthest, to);
    if (gainedM < TURN_M) return 0;
    stride.start = stride.farthest;
    stride.meters = gainedM;
  }
  stride.farthest = placeOf(to);
  if (stride.meters >= STRIDE_M) {
    stride.start = stride.farthest;
    stride.meters = 0;
  }
  return gainedM;
}
