import { toInstant } from "../contract";
import type { Store } from "../store";
import { loadGarage, type GarageBike, type Part } from "./queries";

export interface DuePart {
  bike: GarageBike;
  part: Part;
}

/** The share of its service interval that a part has used; above 1 when overdue. */
export function usedShare(part: Part): number {
  return part.kmSinceService / part.serviceIntervalKm;
}

/** Parts that are due soon or overdue on bikes in use, the most worn first. */
export function dueParts(garage: GarageBike[]): DuePart[] {
  return garage
    .filter((bike) => !bike.archived)
    .flatMap((bike) => bike.parts.map((part) => ({ bike, part })))
    .filter(({ part }) => part.wear !== "ok")
    .sort((a, b) => usedShare(b.part) - usedShare(a.part));
}

const wearingSince = (part: Part): string =>
  part.lastServiceAt ?? part.installedAt;

function awaitsReminder({ part }: DuePart): boolean {
  // A part that was entered already worn waits for its first ride.
  const ridden = Math.round((part.totalKm - part.kmAtInstall) * 1000) > 0;
  return ridden && (part.remindedAt ?? "") < wearingSince(part);
}

/** The parts to remind the rider of now. Each is handed out once per service interval. */
export function claimReminders(store: Store): Promise<DuePart[]> {
  return store.write(async (writer) => {
    const due = dueParts(await loadGarage(writer.sql)).filter(awaitsReminder);
    for (const { part } of due) {
      const time = Math.max(
        store.environment.now(),
        Date.parse(wearingSince(part)),
      );
      await writer.update("component", part.id, {
        remindedAt: toInstant(time),
      });
    }
    return due;
  });
}

/**
 * Calls `remind` after any save on this phone that leaves a part due, and at
 * once for a save that the app did not outlive. Returns the way to stop.
 */
export function watchReminders(
  store: Store,
  remind: (due: DuePart) => void,
): () => void {
  // A claim that fails has marked nothing, so the next save tries again.
  const check = (): void =>
    void claimReminders(store).then(
      (due) => due.forEach((part) => remind(part)),
      () => undefined,
    );
  check();
  return store.subscribe(({ kinds, origin }) => {
    if (origin === "rider" && kinds.includes("ride")) check();
  });
}
