import {
  cueBetween,
  guide,
  prepareCourse,
  readGuidance,
  startGuidance,
  type Course,
  type Guidance,
  type GuidanceState,
} from "@ride-tracker/core/guidance";
import type { LiveRide, PointObserver } from "@ride-tracker/core/recorder";
import type { Store } from "@ride-tracker/core/store";
import { adoptProfilePreferences } from "../i18n/profilePreferences";
import { alertRider } from "./alerts";

/** Stored with the ride, so that guidance carries on after a kill and repeats no alert. */
interface StoredGuidance {
  state: GuidanceState;
  guidance: Guidance;
}

interface LoadedRoute {
  store: Store;
  routeId: string;
  /** `null` if the route has been deleted. */
  course: Course | null;
  unsubscribe(): void;
}

let loaded: LoadedRoute | null = null;

function forgetRoute(): void {
  loaded?.unsubscribe();
  loaded = null;
}

/** Runs inside the recorder, and so also from the location task with no UI. */
export const routeFollower: PointObserver<StoredGuidance> = {
  async prepare(store, routeId) {
    if (loaded?.store === store && loaded.routeId === routeId) return;
    forgetRoute();
    if (!routeId) return;
    await adoptProfilePreferences(store);
    const route = await store.get("route", routeId);
    loaded = {
      store,
      routeId,
      course: route && prepareCourse(route),
      unsubscribe: store.subscribe(({ kinds }) => {
        if (kinds.includes("route")) forgetRoute();
      }),
    };
  },

  observe(before, { t, lat, lon }, { distanceM, movingSec, late }) {
    if (!loaded) return before;
    const { course } = loaded;
    if (!course) return undefined;
    const fix = { t, lat, lon, distanceM, movingSec };
    const state = guide(course, before?.state ?? startGuidance(), fix);
    const guidance = readGuidance(course, state);
    const cue = cueBetween(before?.guidance, guidance);
    if (cue && !late) alertRider(cue, guidance).catch(console.warn);
    return { state, guidance };
  },
};

/** `undefined` until a point has been recorded along the ride's route. */
export function guidanceOf(ride: LiveRide): Guidance | undefined {
  return (ride.observed as StoredGuidance | undefined)?.guidance;
}
