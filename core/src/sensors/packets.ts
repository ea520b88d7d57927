import type { SensorKind } from "../contract";

const sigUuid = (short: string): string =>
  `0000${short}-0000-1000-8000-00805f9b34fb`;

/** The Bluetooth SIG service of each kind of sensor, and its measurement characteristic. */
export const GATT: Record<
  SensorKind,
  { service: string; measurement: string }
> = {
  hr: { service: sigUuid("180d"), measurement: sigUuid("2a37") },
  speed_cadence: { service: sigUuid("1816"), measurement: sigUuid("2a5b") },
  power: { service: sigUuid("1818"), measurement: sigUuid("2a63") },
};

/** A running count of turns and the sensor's clock at the latest one. Both wrap. */
export interface Revolutions {
  turns: number;
  turnsWrap: number;
  ticks: number;
  ticksPerSec: number;
}

export interface Packet {
  /** `null` while the strap has no skin contact. */
  hr?: number | null;
  powerW?: number;
  wheel?: Revolutions;
  crank?: Revolutions;
}

/** Reads little-endian fields in order; throws a RangeError past the end. */
class Fields {
  private readonly view: DataView;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  private take(size: number): number {
    this.offset += size;
    return this.offset - size;
  }

  u8(): number {
    return this.view.getUint8(this.take(1));
  }

  u16(): number {
    return this.view.getUint16(this.take(2), true);
  }

  s16(): number {
    return this.view.getInt16(this.take(2), true);
  }

  wheel(ticksPerSec: number): Revolutions {
    const turns = this.view.getUint32(this.take(4), true);
    return { turns, turnsWrap: 2 ** 32, ticks: this.u16(), ticksPerSec };
  }

  crank(): Revolutions {
    const turns = this.u16();
    return { turns, turnsWrap: 2 ** 16, ticks: this.u16(), ticksPerSec: 1024 };
  }
}

const has = (flags: number, bit: number): boolean => (flags & (1 << bit)) !== 0;

const DECODERS: Record<SensorKind, (fields: Fields) => Packet> = {
  hr(fields) {
    const flags = fields.u8();
    const bpm = has(flags, 0) ? fields.u16() : fields.u8();
    const offSkin = has(flags, 2) && !has(flags, 1);
    return { hr: offSkin || bpm === 0 ? null : bpm };
  },
  speed_cadence(fields) {
    const flags = fields.u8();
    return {
      wheel: has(flags, 0) ? fields.wheel(1024) : undefined,
      crank: has(flags, 1) ? fields.crank() : undefined,
    };
  },
  power(fields) {
    const flags = fields.u16();
    // Pedalling backwards reads as negative.
    const powerW = Math.max(0, fields.s16());
    // Pedal balance and accumulated torque come first, and are not used.
    if (has(flags, 0)) fields.u8();
    if (has(flags, 2)) fields.u16();
    return {
      powerW,
      wheel: has(flags, 4) ? fields.wheel(2048) : undefined,
      crank: has(flags, 5) ? fields.crank() : undefined,
    };
  },
};

/** `null` for a packet that is shorter than its flags promise. */
export function decodePacket(
  kind: SensorKind,
  bytes: Uint8Array,
): Packet | null {
  try {
    return DECODERS[kind](new Fields(bytes));
  } catch (error) {
    if ((error as Error).name === "RangeError") return null;
    throw error;
  }
}
