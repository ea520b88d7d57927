import { accountController } from "./account";
import { authController } from "./auth";
import { healthController } from "./health";
import { mediaController } from "./media";
import { publicPagesController } from "./publicPages";
import { regionController } from "./region";
import { socialSignInController } from "./socialSignIn";
import { syncController } from "./sync";
import type { Controller } from "./types";

export const CONTROLLERS: Controller[] = [
  healthController,
  authController,
  socialSignInController,
  accountController,
  mediaController,
  publicPagesController,
  syncController,
  regionController,
];
