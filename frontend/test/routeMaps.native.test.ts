import { routeFromPoints } from "@ride-tracker/core/routes";
import { path, placeAt } from "@ride-tracker/core/testing/plane";
import { waitFor } from "@testing-library/react-native";
import { signOut } from "../src/account";
import { keepRouteMaps } from "../src/sync/routeMaps";
import { signInForTest } from "./support/accounts";
import { offline } from "./support/maplibreOffline";

let mockMap;
jest.mock("../src/api/map", () => ({
  fetchMapInfo: async () => mockMap ?? Promise.reject(new Error("Offline")),
}));

const packs = () => [...offline.packs.values()];
const names = () =>
  packs().map(({ metadata }) => JSON.parse(metadata).name.slice(37));
const expectPacks = (expected) =>
  waitFor(() => expect(names()).toEqual(expected));

function saveRoute(store, way) {
  const id = store.environment.newId();
  const points = path(way).map((spot) => ({ ...placeAt(spot), altM: null }));
  const route = routeFromPoints(points, { name: "Way", ascentM: null });
  return store
    .write((writer) => writer.create("route", id, route))
    .then(() => id);
}

test("a route's map is fetched, resumed and renewed, and goes with the route or the rider", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const { store } = await signInForTest();
  mockMap = { bounds: [11, 49, 12, 51], version: "one" };
  offline.fault = new Error("The disk is full.");
  let stop = keepRouteMaps();
  const relaunch = () => (stop(), (stop = keepRouteMaps()));
  const id = await saveRoute(store, "0,0 15000,0");
  await waitFor(() => expect(warn).toHaveBeenCalledWith(offline.fault));

  offline.fault = null;
  await saveRoute(store, "900000,0 901000,0");
  await expectPacks(["one 1/2", "one 2/2"]);
  expect(packs()[0]).toMatchObject({
    mapStyle: expect.stringMatching(/\/map\/style\.json$/),
    bounds: [11.49, 49.99, 11.67, 50.01].map((degrees) =>
      expect.closeTo(degrees, 1),
    ),
    minZoom: 7,
    maxZoom: 13,
  });

  packs()[0].state = "inactive";
  relaunch();
  await waitFor(() => expect(packs()[0].state).toBe("active"));
  mockMap = { ...mockMap, version: "two" };
  relaunch();
  await expectPacks(["two 1/2", "two 2/2"]);

  await saveRoute(store, "0,0 0,1000");
  await expectPacks(["two 1/2", "two 2/2", "two 1/1"]);
  mockMap = null;
  await store.write((writer) => writer.remove("route", id));
  await expectPacks(["two 1/1"]);
  await signOut();
  await expectPacks([]);
  stop();
});
