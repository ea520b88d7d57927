import { authController } from "./auth";
import { healthController } from "./health";
import { regionController } from "./region";
import { syncController } from "./sync";
import type { Controller } from "./types";

export const CONTROLLERS: Controller[] = [
  healthController,
  authController,
  syncController,
  regionController,
];
