export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** A queue that starts each piece of work when the one before has settled. */
export function oneAtATime(): InTurn {
  let lastInLine: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = lastInLine.then(work);
    lastInLine = result.catch(() => undefined);
    return result;
  };
}

/** Returns the way to cancel. */
export type SetTimer = (delayMs: number, action: () => void) => () => void;

export const systemTimer: SetTimer = (delayMs, action) => {
  const timer = setTimeout(action, delayMs);
  return () => clearTimeout(timer);
};
