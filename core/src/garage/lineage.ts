// A replacement's records take their ids from the part that it replaces. Two
// phones that replace the same part offline then write the same records.

function stepped(uuid: string, start: number, digits: number): string {
  const end = start + digits;
  const next = (parseInt(uuid.slice(start, end), 16) + 1) % 16 ** digits;
  const hex = next.toString(16).padStart(digits, "0");
  return uuid.slice(0, start) + hex + uuid.slice(end);
}

export function successorId(componentId: string): string {
  return stepped(componentId, 0, 8);
}

export function replacementEventId(componentId: string): string {
  return stepped(componentId, 9, 4);
}
