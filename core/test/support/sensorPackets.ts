const u16 = (value) => [value & 0xff, (value >>> 8) & 0xff];
const u32 = (value) => [...u16(value), ...u16(value >>> 16)];

export const heartRatePacket = (bpm) => Uint8Array.of(0x06, bpm);
export const wheelPacket = (turns, ticks) =>
  Uint8Array.of(0x01, ...u32(turns), ...u16(ticks));
export const crankPacket = (turns, ticks) =>
  Uint8Array.of(0x02, ...u16(turns), ...u16(ticks));
export const powerPacket = (watts) => Uint8Array.of(0, 0, ...u16(watts));

/** With pedal balance, torque, wheel and crank data. */
export const fullPowerPacket = (
  watts,
  [wheelTurns, wheelTicks],
  [crankTurns, crankTicks],
) =>
  Uint8Array.of(
    0x35,
    0,
    ...u16(watts),
    100,
    ...u16(777),
    ...u32(wheelTurns),
    ...u16(wheelTicks),
    ...u16(crankTurns),
    ...u16(crankTicks),
  );
