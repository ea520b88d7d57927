import type { Revolutions } from "./packets";

const TICKS_WRAP = 2 ** 16;
/** With no new turn for this long, the wheel or crank is standing. */
const STANDSTILL_MS = 3000;

const wrapped = (difference: number, wrap: number): number =>
  (difference + wrap) % wrap;

/** Turns per second, from successive counter readings of one wheel or crank. */
export class TurnRate {
  private last?: { reading: Revolutions; seenAt: number };
  private rate: number | null = null;

  /** `null` until two readings can be compared. */
  update(reading: Revolutions, now: number): number | null {
    const { last } = this;
    if (last?.reading.ticks === reading.ticks) {
      if (now - last.seenAt >= STANDSTILL_MS) this.rate = 0;
      return this.rate;
    }
    this.last = { reading, seenAt: now };
    // After a longer wait the sensor's clock may have gone all the way round.
    const wrapMs = (TICKS_WRAP / reading.ticksPerSec) * 1000;
    if (!last || now - last.seenAt >= wrapMs) return (this.rate = null);
    const turns = wrapped(
      reading.turns - last.reading.turns,
      reading.turnsWrap,
    );
    const ticks = wrapped(reading.ticks - last.reading.ticks, TICKS_WRAP);
    return (this.rate = (turns * reading.ticksPerSec) / ticks);
  }
}
