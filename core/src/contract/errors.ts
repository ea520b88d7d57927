import { z } from "zod";

/** The body of every failed reply. Apps translate `code`; `message` is English. */
export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Which of a route's waypoints is at fault, from 1. */
    waypoint: z.number().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** Thrown by server code to answer with `status` and the error shape. */
export class Refusal extends Error {
  waypoint?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}
