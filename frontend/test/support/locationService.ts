import { AppState, Platform } from "react-native";

// The system's location service behind expo-location and expo-task-manager, with its traps.

const fresh = () => ({
  /** Tasks that the system delivers to, with their options. They outlive the app's process. */
  registered: new Map(),
  starts: 0,
  refusesToStart: false,
  /** Batches that came while iOS ran the app without JavaScript. */
  queued: [],
  permitted: true,
  precise: true,
  inBackground: true,
  switchedOn: true,
  canAskAgain: true,
  /** How the rider answers a permission dialog. */
  grantsWhenAsked: true,
});

export const system = (globalThis.testLocationService ??= fresh());

export function resetLocationService() {
  Object.assign(system, fresh());
}

/** Definitions live in the runtime, and so go with each relaunch. */
const defined = new Map();

/** Hands a batch to each registered task, as the system does. */
export async function deliver(locations, error = null) {
  for (const name of [...system.registered.keys()]) {
    if (!defined.has(name)) system.registered.delete(name);
    else
      await defined.get(name)({
        data: error ? undefined : { locations },
        error,
      });
  }
}

/** Once JavaScript runs, the queue comes as a flood of calls, of which none waits for another. */
export function deliverQueued() {
  return Promise.all(system.queued.splice(0).map((batch) => deliver(batch)));
}

export const taskManager = {
  defineTask: (name, executor) => void defined.set(name, executor),
  isTaskDefined: (name) => defined.has(name),
  isTaskRegisteredAsync: async (name) => system.registered.has(name),
};

const foregroundPermission = async () => ({
  granted: system.permitted,
  canAskAgain: system.canAskAgain,
  ...(Platform.OS === "ios"
    ? { ios: { accuracy: system.precise ? "full" : "reduced" } }
    : { android: { accuracy: system.precise ? "fine" : "coarse" } }),
});

const backgroundPermission = async () => ({
  granted: system.permitted && system.inBackground,
  canAskAgain: system.canAskAgain,
});

function ask(access) {
  if (system.canAskAgain && system.grantsWhenAsked) system[access] = true;
}

export const location = {
  Accuracy: { High: 4, BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: foregroundPermission,
  getBackgroundPermissionsAsync: backgroundPermission,
  async requestForegroundPermissionsAsync() {
    ask("permitted");
    return foregroundPermission();
  },
  async requestBackgroundPermissionsAsync() {
    ask("inBackground");
    return backgroundPermission();
  },
  hasServicesEnabledAsync: async () => system.switchedOn,
  enableNetworkProviderAsync: async () => ask("switchedOn"),
  getCurrentPositionAsync: () =>
    Promise.reject(new Error("Current location is unavailable.")),
  hasStartedLocationUpdatesAsync: async (name) => system.registered.has(name),
  /** Succeeds with location switched off, as Android does. */
  async startLocationUpdatesAsync(name, options) {
    if (!system.permitted)
      throw new Error("Not authorized to use location services.");
    if (system.refusesToStart) throw new Error("Task registration failed.");
    if (Platform.OS === "android" && AppState.currentState === "background")
      throw new Error(
        "A foreground service cannot be started from the background.",
      );
    system.registered.set(name, options);
    system.starts++;
  },
  async stopLocationUpdatesAsync(name) {
    if (!system.registered.delete(name))
      throw new Error(`Task '${name}' not found.`);
  },
};
