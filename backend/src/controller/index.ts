import { authController } from "./auth";
import { healthController } from "./health";
import { syncController } from "./sync";
import type { Controller } from "./types";

export const CONTROLLERS: Controller[] = [
  healthController,
  authController,
  syncController,
];
