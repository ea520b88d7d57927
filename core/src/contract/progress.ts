import { z } from "zod";
import { between, instant } from "./values";

/** Its id is `weekStart`, so two phones make one record. */
export const goalSchema = z.object({
  weekStart: z.iso.date(),
  targetKm: between(1, 2000),
});

/** Its id is `code`, so two phones make one record. */
export const achievementSchema = z.object({
  code: z.string().regex(/^[\w-]{1,64}$/),
  earnedAt: instant,
});
