import type {
  RouteProfile,
  Surface,
  TrafficLevel,
} from "@ride-tracker/core/contract";
import { sum } from "@ride-tracker/core/numbers";
import type { Engine } from "./engine";
import { costingFor, encodeShape, type Leg } from "./leg";
import { streetName } from "./turns";

/** A piece of road between two junctions. */
export interface RoadPiece {
  meters: number;
  street: string | null;
  surface: Surface;
  traffic: TrafficLevel;
  /** Valhalla's word for what it is: `road`, `track`, `steps`, `ferry` and so on. */
  use: string;
  tunnel: boolean;
  /** A motorway, or a trunk road's tunnel. */
  isForMotors: boolean;
}

interface Edge {
  /** In kilometers. */
  length: number;
  names?: string[];
  surface: string;
  road_class: string;
  use: string;
  tunnel?: boolean;
}

const EDGE_FIELDS = [
  "length",
  "names",
  "surface",
  "road_class",
  "use",
  "tunnel",
];

const SURFACE_OF: Partial<Record<string, Surface>> = {
  paved_smooth: "paved",
  paved: "paved",
  paved_rough: "rough",
  compacted: "gravel",
  gravel: "gravel",
  dirt: "dirt",
};

const TRAFFIC_OF_CLASS: Partial<Record<string, TrafficLevel>> = {
  motorway: "high",
  trunk: "high",
  primary: "high",
  secondary: "medium",
  tertiary: "medium",
};

const CAR_FREE_USE =
  /^(cycleway|footway|path|track|steps|sidewalk|bridleway|mountain_bike|pedestrian.*|.*ferry)$/;

function toRoadPiece(edge: Edge): RoadPiece {
  return {
    meters: edge.length * 1000,
    street: streetName(edge.names),
    surface: SURFACE_OF[edge.surface] ?? "trail",
    traffic: CAR_FREE_USE.test(edge.use)
      ? "none"
      : (TRAFFIC_OF_CLASS[edge.road_class] ?? "low"),
    use: edge.use,
    tunnel: edge.tunnel ?? false,
    isForMotors:
      edge.road_class === "motorway" ||
      (edge.road_class === "trunk" && edge.tunnel === true),
  };
}

/** What each leg is ridden on. */
export function traceLegs(
  engine: Engine,
  profile: RouteProfile,
  legs: Leg[],
): Promise<RoadPiece[][]> {
  return Promise.all(
    legs.map(async ({ points }) => {
      const { edges } = await engine.call<{ edges: Edge[] }>(
        "traceAttributes",
        {
          ...costingFor(profile),
          encoded_polyline: encodeShape(points),
          shape_match: "walk_or_snap",
          filters: {
            action: "include",
            attributes: EDGE_FIELDS.map((field) => `edge.${field}`),
          },
        },
      );
      return edges.map(toRoadPiece);
    }),
  );
}

export function metersWhere(
  roads: RoadPiece[],
  test: (road: RoadPiece) => boolean,
): number {
  return sum(roads.filter(test).map(({ meters }) => meters));
}

export function isUnpaved({ surface }: RoadPiece): boolean {
  return surface !== "paved" && surface !== "rough";
}
