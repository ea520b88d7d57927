import type { OnProgress } from "@ride-tracker/core/files";

/** The screen gets a turn after this much work. */
const WORK_MS = 50;

export function pacedProgress(show: (done: number) => void): OnProgress {
  let lastTurn = -Infinity;
  return async (done) => {
    if (performance.now() - lastTurn < WORK_MS) return;
    show(done);
    await new Promise((resolve) => setTimeout(resolve));
    lastTurn = performance.now();
  };
}
