import type { SensorKind } from "../contract";
import { decodePacket } from "./packets";
import { TurnRate } from "./turnRate";

/** `null` means that no sensor is measuring it. */
export interface Readings {
  hr: number | null;
  cadence: number | null;
  powerW: number | null;
  speedMs: number | null;
}

type Channel = keyof Readings;

/** Sensors send about once a second. An older reading is neither shown nor recorded. */
const STALE_AFTER_MS = 4000;
/** Fixes can arrive late, and each takes the readings of its own time. */
const KEPT_MS = 120_000;
/** Above these, a counter has been reset or a packet is garbled. */
const PLAUSIBLE: Record<Channel, number> = {
  hr: 250,
  cadence: 250,
  powerW: 3000,
  speedMs: 40,
};

/** The recent readings of one sensor. */
export class SensorFeed {
  private wheel = new TurnRate();
  private crank = new TurnRate();
  private readonly samples: Record<
    Channel,
    { t: number; value: number | null }[]
  > = {
    hr: [],
    cadence: [],
    powerW: [],
    speedMs: [],
  };

  constructor(
    readonly kind: SensorKind,
    private wheelCircMm: number,
  ) {}

  resize(wheelCircMm: number): void {
    this.wheelCircMm = wheelCircMm;
  }

  /** Ignores a malformed packet. */
  receive(bytes: Uint8Array, now: number): void {
    const { hr, powerW, wheel, crank } = decodePacket(this.kind, bytes) ?? {};
    if (hr !== undefined) this.note("hr", hr, now);
    if (powerW !== undefined) this.note("powerW", powerW, now);
    if (wheel) {
      const rate = this.wheel.update(wheel, now);
      this.note("speedMs", rate && (rate * this.wheelCircMm) / 1000, now);
    }
    if (crank) {
      const rate = this.crank.update(crank, now);
      this.note("cadence", rate && Math.round(rate * 60), now);
    }
  }

  /** The link is gone: readings end now, and the counters start afresh. */
  drop(now: number): void {
    this.wheel = new TurnRate();
    this.crank = new TurnRate();
    for (const channel of Object.keys(this.samples) as Channel[])
      this.note(channel, null, now);
  }

  readingsAt(t: number): Readings {
    return {
      hr: this.valueAt("hr", t),
      cadence: this.valueAt("cadence", t),
      powerW: this.valueAt("powerW", t),
      speedMs: this.valueAt("speedMs", t),
    };
  }

  private note(channel: Channel, value: number | null, now: number): void {
    if (value !== null && value > PLAUSIBLE[channel]) return;
    const recent = this.samples[channel].filter(
      ({ t }) => t <= now && now - t < KEPT_MS,
    );
    this.samples[channel] = [{ t: now, value }, ...recent];
  }

  private valueAt(channel: Channel, t: number): number | null {
    const latest = this.samples[channel].find((sample) => sample.t <= t);
    return latest && t - latest.t < STALE_AFTER_MS ? latest.value : null;
  }
}
