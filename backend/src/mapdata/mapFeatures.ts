import {
  areaDrawing,
  lineDrawing,
  MAP_KEYS,
  placeDrawing,
  type Drawing,
} from "./mapLayers";
import { eachElement, type Member } from "./osm";
import { isRing, polygonsOf, type Line } from "./rings";

export type Shape =
  | { type: "Point"; coordinates: Line[number] }
  | { type: "LineString"; coordinates: Line }
  | { type: "Polygon"; coordinates: Line[] };

const UNITS_PER_DEGREE = 1e6;

/** Where each node is, in 16 bytes. An extract lists its nodes first, in order of id. */
class NodePositions {
  private readonly ids: Float64Array;
  private readonly places: Int32Array;
  private count = 0;

  constructor(capacity: number) {
    this.ids = new Float64Array(capacity);
    this.places = new Int32Array(2 * capacity);
  }

  add(id: number, lon: number, lat: number): void {
    this.places[2 * this.count] = Math.round(lon * UNITS_PER_DEGREE);
    this.places[2 * this.count + 1] = Math.round(lat * UNITS_PER_DEGREE);
    this.ids[this.count++] = id;
  }

  /** Without the nodes that the extract lacks. */
  lineOf(refs: number[]): Line {
    const { ids, places } = this;
    const line: Line = [];
    for (const id of refs) {
      let [low, high] = [0, this.count];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if (ids[middle] < id) low = middle + 1;
        else high = middle;
      }
      if (ids[low] === id)
        line.push([
          places[2 * low] / UNITS_PER_DEGREE,
          places[2 * low + 1] / UNITS_PER_DEGREE,
        ]);
    }
    return line;
  }
}

/** Hands over everything that the base map shows. Relations come last in a file, so it is read twice. */
export async function readMapFeatures(
  file: string,
  add: (drawing: Drawing, shape: Shape) => void,
): Promise<void> {
  const areas: { drawing: Drawing; members: Member[] }[] = [];
  let nodeCount = 0;
  await eachElement(
    file,
    { node: false, way: false, relation: MAP_KEYS },
    (element) => {
      if (element.type === "node") nodeCount++;
      if (element.type !== "relation") return;
      const drawing = areaDrawing(element.tags ?? {});
      const members = element.members.filter(({ type }) => type === "way");
      if (drawing) areas.push({ drawing, members });
    },
  );

  const nodes = new NodePositions(nodeCount);
  const refsOfMember = new Map<number, number[]>(
    areas.flatMap(({ members }) => members.map(({ ref }) => [ref, []])),
  );
  await eachElement(
    file,
    { node: ["place", "name"], way: MAP_KEYS, relation: false },
    (element) => {
      const { id, tags } = element;
      if (element.type === "node") {
        const { lon, lat } = element;
        nodes.add(id, lon, lat);
        const place = tags && placeDrawing(tags);
        if (place) add(place, { type: "Point", coordinates: [lon, lat] });
      }
      if (element.type !== "way") return;
      if (refsOfMember.has(id)) refsOfMember.set(id, element.refs);
      const [asLine, asArea] = tags
        ? [lineDrawing(tags), areaDrawing(tags)]
        : [];
      if (!asLine && !asArea) return;
      const line = nodes.lineOf(element.refs);
      if (asLine && line.length > 1)
        add(asLine, { type: "LineString", coordinates: line });
      if (asArea && isRing(line))
        add(asArea, { type: "Polygon", coordinates: [line] });
    },
  );

  for (const { drawing, members } of areas) {
    const [outer, inner] = [false, true].map((isInner) =>
      members
        .filter(({ role }) => (role === "inner") === isInner)
        .map(({ ref }) => nodes.lineOf(refsOfMember.get(ref) ?? []))
        .filter((line) => line.length > 1),
    );
    for (const coordinates of polygonsOf(outer, inner))
      add(drawing, { type: "Polygon", coordinates });
  }
}
