import {
  bundleProgram,
  launch,
  runToEnd,
} from "@ride-tracker/core/testing/programs";
import { expect } from "vitest";

const program = await bundleProgram("ride");

export const startRide = (...words) =>
  launch(process.execPath, [program, ...words]);
export const runRide = (...words) =>
  runToEnd(process.execPath, [program, ...words]);

/** What a command that succeeds prints. */
export async function ride(...words) {
  const { status, stdout, stderr } = await runRide(...words);
  expect(status, stderr).toBe(0);
  return JSON.parse(stdout);
}

/** The one sentence of a command that fails. */
export async function complaintOf(...words) {
  const { status, stdout, stderr } = await runRide(...words);
  expect([status, stdout]).toEqual([1, ""]);
  const complaint = stderr.replace(/^committed \d+\n/gm, "");
  expect(complaint).toMatch(/^.+\.\n$/);
  return complaint.trim();
}
