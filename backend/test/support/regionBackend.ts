import { plannedRouteSchema } from "@ride-tracker/core/contract";
import { makeTemporaryFolder } from "@ride-tracker/tools/temporaryFolder";
import { afterAll, beforeAll, vi } from "vitest";
import { findGraphBuilder } from "../../src/valhalla";
import { backendForTests, refusalOf } from "./backend";

/** Valhalla has no binaries for some platforms; tests of the real engine skip there. */
export const hasValhalla = findGraphBuilder() !== null;

/** One backend for all tests of a file, on a data folder that `install` may fill first. */
export function backendWithRegion(install = (dataDir: string) => void dataDir) {
  let folder;
  // The round-trip search settles for less when time runs out; a slow machine must not change the result.
  beforeAll(() => void vi.useFakeTimers({ toFake: ["performance"] }));
  afterAll(() => folder?.remove());
  return backendForTests(() => {
    folder = makeTemporaryFolder();
    install(folder.path);
    return { dataDir: folder.path };
  });
}

/** The planned route, or a refusal as `"422 no_way"`. */
export async function plan(rider, mode, waypoints, more = {}) {
  const body = { mode, profile: "city", waypoints, ...more };
  const response = await rider.request("POST", "/route", body);
  return response.statusCode === 200
    ? plannedRouteSchema.parse(response.json())
    : refusalOf(response);
}

/** The suggestions, or a refusal as `"409 no_region"`. */
export async function geocode(rider, q, near?) {
  const query = new URLSearchParams({
    q,
    ...(near && { lat: near[0], lon: near[1] }),
  });
  const response = await rider.request("GET", `/geocode?${query}`);
  return response.statusCode === 200
    ? response.json().results
    : refusalOf(response);
}
