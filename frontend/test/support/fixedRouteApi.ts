import { strToU8 } from "fflate";

export const FIXED_ROUTE = {
  geometry: [
    [50, 11.5, null],
    [50.01, 11.5, null],
    [50.01, 11.52, null],
  ],
  distanceM: 2541,
  ascentM: null,
  surfaces: [
    { type: "paved", pct: 80 },
    { type: "gravel", pct: 20 },
  ],
  traffic: [{ level: "low", pct: 100 }],
  warnings: ["unpaved"],
  turns: [
    { index: 1, type: "right", street: "Feldweg" },
    { index: 2, type: "arrive", street: null },
  ],
};

/** Stands in for the backend: every plan gets the same geometry, and the rest of the API is out of reach. */
export const fixedRouteApi = {
  online: true,
  requests: [],
  async transport({ path, body }) {
    const reply = (json) => ({
      status: 200,
      body: strToU8(JSON.stringify(json)),
    });
    if (fixedRouteApi.online && path === "/map") {
      const bounds = [11, 49, 12, 51];
      return reply({ styleUrl: null, bounds, minZoom: 7, maxZoom: 13 });
    }
    if (!fixedRouteApi.online || path !== "/route") throw new Error("Offline");
    fixedRouteApi.requests.push(JSON.parse(body));
    return reply({ ...JSON.parse(body), ...FIXED_ROUTE });
  },
};
