// A replacement's records take their ids from the part that it replaces. Two
// phones that replace the same part offline then write the same records.
// A deleted id is never used again, so after an undone replacement `attempt` goes up.

function stepped(
  uuid: string,
  start: number,
  digits: number,
  by: number,
): string {
  const end = start + digits;
  const next = (parseInt(uuid.slice(start, end), 16) + by) % 16 ** digits;
  return (
    uuid.slice(0, start) +
    next.toString(16).padStart(digits, "0") +
    uuid.slice(end)
  );
}

const ATTEMPT_AT = 28;
const ofAttempt = (uuid: string, attempt: number): string =>
  stepped(uuid, ATTEMPT_AT, 8, attempt);

export function successorId(componentId: string, attempt = 0): string {
  return ofAttempt(stepped(componentId, 0, 8, 1), attempt);
}

export function replacementEventId(componentId: string, attempt = 0): string {
  return ofAttempt(stepped(componentId, 9, 4, 1), attempt);
}

/** The same for every attempt at one replacement. */
export const placeInLine = (componentId: string): string =>
  componentId.slice(0, ATTEMPT_AT);
