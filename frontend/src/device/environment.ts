import type { Environment } from "@ride-tracker/core/store";
import { randomUUID } from "expo-crypto";

export const deviceEnvironment: Environment = {
  now: () => Date.now(),
  newId: randomUUID,
};
