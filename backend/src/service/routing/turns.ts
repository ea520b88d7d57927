import {
  NAME_MAX_LENGTH,
  type Turn,
  type TurnType,
} from "@ride-tracker/core/contract";

export interface Maneuver {
  type: number;
  begin_shape_index: number;
  street_names?: string[];
  begin_street_names?: string[];
  roundabout_exit_count?: number;
}

/** Valhalla's maneuver types. The others, such as a start or a change of name, ask nothing of a rider. */
const TURN_OF_MANEUVER: Partial<Record<number, TurnType>> = {
  8: "straight",
  9: "slight_right",
  10: "right",
  11: "sharp_right",
  12: "u_turn",
  13: "u_turn",
  14: "sharp_left",
  15: "left",
  16: "slight_left",
  17: "straight",
  18: "keep_right",
  19: "keep_left",
  20: "keep_right",
  21: "keep_left",
  22: "straight",
  23: "keep_right",
  24: "keep_left",
  26: "roundabout",
  28: "ferry",
};

export function streetName(names: string[] = []): string | null {
  return names[0]?.slice(0, NAME_MAX_LENGTH) ?? null;
}

/** The turns of one leg, by the index of the point at which each is made. */
export function turnsByPoint(
  maneuvers: Maneuver[],
): Map<number, Omit<Turn, "index">> {
  const turns = new Map<number, Omit<Turn, "index">>();
  maneuvers.forEach((maneuver, index) => {
    const type = TURN_OF_MANEUVER[maneuver.type];
    if (!type) return;
    // The street that matters at a roundabout is the one that leaves it.
    const onto = type === "roundabout" ? maneuvers[index + 1] : maneuver;
    turns.set(maneuver.begin_shape_index, {
      type,
      street: streetName(onto.begin_street_names ?? onto.street_names),
      exit: maneuver.roundabout_exit_count || undefined,
    });
  });
  return turns;
}
