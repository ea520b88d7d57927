import inPolygon from "point-in-polygon-hao";

export type Line = [lon: number, lat: number][];

const keyOf = (point: Line[number] | undefined): string => String(point);
export const isRing = (line: Line): boolean =>
  line.length > 3 && keyOf(line[0]) === keyOf(line.at(-1));

/** Joins lines end to end. What does not close is left out, since an extract's edge has cut it. */
function ringsOf(lines: Line[]): Line[] {
  const byEnd = new Map<string, Line[]>();
  for (const line of lines)
    for (const key of [keyOf(line[0]), keyOf(line.at(-1))])
      byEnd.set(key, [...(byEnd.get(key) ?? []), line]);
  const unused = new Set(lines);
  const rings: Line[] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (!isRing(ring)) {
      const end = keyOf(ring.at(-1));
      const next = byEnd.get(end)?.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      const onward = keyOf(next[0]) === end ? next : next.toReversed();
      for (const point of onward.slice(1)) ring.push(point);
    }
    if (isRing(ring)) rings.push(ring);
  }
  return rings;
}

/** A multipolygon's outer rings, each followed by its holes. */
export function polygonsOf(outer: Line[], inner: Line[]): Line[][] {
  const holes = ringsOf(inner);
  return ringsOf(outer).map((ring) => [
    ring,
    ...holes.filter(([point]) => inPolygon(point, [ring]) !== false),
  ]);
}
