import { z } from "zod";
import { bikeSchema, componentSchema, maintenanceEventSchema } from "./garage";
import { PROFILE_ID, profileSchema } from "./profile";
import { achievementSchema, goalSchema } from "./progress";
import { rideSchema } from "./ride";
import { routeSchema } from "./route";
import { sensorSchema } from "./sensor";
import { uuid } from "./values";

export interface Kind<Schema extends z.ZodObject = z.ZodObject> {
  /** `GET` pulls and `PUT` pushes records of this kind here. */
  path: string;
  id: z.ZodType<string>;
  schema: Schema;
  /** Fields that may change after creation; each has its own stamp. */
  editable: readonly string[];
  /** A record can be larger than a ride's upload, so these are sent after the rides. */
  bulky: boolean;
  /** Records per request, in either direction. */
  pageSize: number;
}

function declareKind<Schema extends z.ZodObject>(
  path: string,
  schema: Schema,
  options: {
    id?: z.ZodType<string>;
    editable?: (keyof z.infer<Schema> & string)[];
    bulky?: boolean;
  } = {},
): Kind<Schema> {
  const {
    id = uuid,
    editable = Object.keys(schema.shape),
    bulky = false,
  } = options;
  return { path, schema, id, editable, bulky, pageSize: bulky ? 5 : 200 };
}

/** Everything that syncs. A new kind needs a line here and nothing else. */
export const KINDS = {
  profile: declareKind("/profile", profileSchema, {
    id: z.literal(PROFILE_ID),
  }),
  bike: declareKind("/bikes", bikeSchema),
  ride: declareKind("/rides", rideSchema, {
    editable: ["name", "notes", "favorite", "isPublic", "bikeId"],
  }),
  component: declareKind("/components", componentSchema),
  maintenance: declareKind("/maintenance", maintenanceEventSchema),
  route: declareKind("/routes", routeSchema, {
    editable: ["name"],
    bulky: true,
  }),
  sensor: declareKind("/sensors", sensorSchema),
  goal: declareKind("/goal", goalSchema, {
    id: goalSchema.shape.weekStart,
    editable: ["targetKm"],
  }),
  achievement: declareKind("/achievements", achievementSchema, {
    id: achievementSchema.shape.code,
    editable: [],
  }),
};

export type KindName = keyof typeof KINDS;
export type FieldsOf<K extends KindName> = z.infer<(typeof KINDS)[K]["schema"]>;
export const KIND_NAMES = Object.keys(KINDS) as KindName[];
