/** The first index whose item passes a test that all later items pass too; else the length. */
export function firstIndexWhere<T>(
  items: readonly T[],
  passes: (item: T) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}
