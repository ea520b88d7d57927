import { oneAtATime } from "@ride-tracker/core/async";
import type { MapInfo } from "@ride-tracker/core/contract";
import { toPosition } from "@ride-tracker/core/geo";
import { boxesAlong } from "@ride-tracker/core/map";
import { listRoutes } from "@ride-tracker/core/routes";
import type { Store } from "@ride-tracker/core/store";
import { AppState } from "react-native";
import { currentAccount, onAccountChange } from "../account";
import { fetchMapInfo } from "../api/map";
import { onReconnect } from "../device/connectivity";
import {
  addMapPack,
  listMapPacks,
  removeMapPack,
  resumeMapPacks,
} from "../device/mapPacks";

// A pack is named "route version part/parts", where the version is the server's map's.

/** 2,000 km. */
const MAX_PACKS_PER_ROUTE = 200;

async function addMissing(
  store: Store,
  routeId: string,
  { version, bounds }: MapInfo,
  kept: string[],
): Promise<void> {
  const prefix = `${routeId} ${version} `;
  const current = kept.filter((name) => name.startsWith(prefix));
  const isWhole = current[0]?.endsWith(`/${current.length}`);
  const route = !isWhole && (await store.get("route", routeId));
  if (route && bounds) {
    const [west, south, east, north] = bounds;
    const boxes = boxesAlong(
      route.geometry.map(toPosition),
      MAX_PACKS_PER_ROUTE,
    ).filter(
      (box) =>
        box[0] < east && box[1] < north && box[2] > west && box[3] > south,
    );
    for (const [index, box] of boxes.entries()) {
      const name = `${prefix}${index + 1}/${boxes.length}`;
      if (!current.includes(name)) await addMapPack(name, box);
    }
  }
  for (const name of kept)
    if (!current.includes(name)) await removeMapPack(name);
}

async function updatePacks(store: Store | undefined): Promise<void> {
  const routeIds = ((await store?.query(listRoutes)) ?? []).map(({ id }) => id);
  const kept = await listMapPacks();
  for (const name of kept)
    if (!routeIds.includes(name.split(" ")[0])) await removeMapPack(name);
  if (!store || routeIds.length === 0) return;
  const info = await fetchMapInfo().catch(() => null);
  if (!info?.bounds) return;
  await resumeMapPacks();
  for (const id of routeIds)
    await addMissing(
      store,
      id,
      info,
      kept.filter((name) => name.startsWith(id)),
    );
}

/** Keeps the base map along each of the signed-in rider's routes on the phone, and nothing else. */
export function keepRouteMaps(): () => void {
  const inTurn = oneAtATime();
  let stopWatchingStore: (() => void) | undefined;
  const update = (): void =>
    void inTurn(async () => {
      const store = (await currentAccount())?.store;
      stopWatchingStore?.();
      stopWatchingStore = store?.subscribe(
        ({ kinds }) => kinds.includes("route") && update(),
      );
      await updatePacks(store);
    }).catch(console.warn);
  const appState = AppState.addEventListener(
    "change",
    (status) => status === "active" && update(),
  );
  const stops = [onAccountChange(update), onReconnect(update)];
  update();
  return () => {
    appState.remove();
    for (const stop of [...stops, stopWatchingStore]) stop?.();
  };
}
