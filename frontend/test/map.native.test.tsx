import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Platform } from "react-native";
import { RideMap } from "../src/components/map";
import { QueryProvider } from "../src/context/QueryProvider";
import { t } from "../src/i18n";
import { Poster } from "../src/navigation/screens/share/Poster";

let mockReplies;
jest.mock("@ride-tracker/core/api", () => ({
  ...jest.requireActual("@ride-tracker/core/api"),
  httpTransport:
    () =>
    async ({ path }) => {
      if (!mockReplies[path]) throw new Error("Unreachable");
      return {
        status: 200,
        body: Buffer.from(JSON.stringify(mockReplies[path])),
      };
    },
}));

const STYLE_URL = "https://maps.example/style.json";
const REGION = {
  styleUrl: null,
  bounds: [11, 49, 12, 50],
  minZoom: 7,
  maxZoom: 13,
};
const OPERATOR = { ...REGION, styleUrl: STYLE_URL };
const OPERATOR_STYLE = {
  version: 8,
  sources: {},
  layers: [{ id: "theirs", type: "background" }],
};
const points = [0, 1, 2, 3].map((step) => ({
  lat: 49.5 + step / 100,
  lon: 11.5,
}));

const propsOf = (part) =>
  screen.getAllByTestId(`map:${part}`).map(({ props }) => props);
const drawn = (id) =>
  propsOf("GeoJSONSource").find((source) => source.id === id).data.features;
const mapWith = (props) => <RideMap accessibilityLabel="Map" {...props} />;

async function show(props, replies = { "/map": REGION }) {
  mockReplies = replies;
  const onReady = jest.fn();
  render(mapWith({ ...props, onReady }), { wrapper: QueryProvider });
  await waitFor(() => {
    fireEvent(screen.getByTestId("map:Map"), "didFinishRenderingMapFully");
    expect(onReady).toHaveBeenCalledTimes(1);
  });
}

test.each([
  ["no connection", {}, "place-names"],
  ["no region", { "/map": { ...REGION, bounds: null } }, "place-names"],
  ["a region", { "/map": REGION }, "place-names"],
  ["an unreachable style", { "/map": OPERATOR }, "place-names"],
  [
    "a style that is none",
    { "/map": OPERATOR, [STYLE_URL]: { error: 1 } },
    "place-names",
  ],
  [
    "the operator's style",
    { "/map": OPERATOR, [STYLE_URL]: OPERATOR_STYLE },
    "theirs",
  ],
])("with %s, the lines draw on a valid style", async (_, replies, topLayer) => {
  await show({ track: [{ points }], route: [{ points }] }, replies);
  const [{ mapStyle }] = propsOf("Map");
  expect(mapStyle.layers.at(-1).id).toBe(topLayer);
  expect([drawn("ridden").length, drawn("planned").length]).toEqual([1, 1]);
  expect(screen.queryAllByText(t("map.credit"))).toHaveLength(
    replies["/map"]?.bounds === null ? 0 : 1,
  );

  const sources = propsOf("GeoJSONSource").map(({ id, data }) => [
    id,
    { type: "geojson", data },
  ]);
  const layers = propsOf("Layer").map(
    ({ id, type, source, paint = {}, layout = {} }) => ({
      id,
      type,
      source,
      paint,
      layout,
    }),
  );
  const whole = {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(sources) },
    layers: [...mapStyle.layers, ...layers],
  };
  expect(validateStyleMin(whole)).toEqual([]);
});

test("steps of one color join up, and pieces stay apart", async () => {
  await show({
    track: [
      { points, colors: ["red", "red", "blue"] },
      { points: points.slice(0, 1) },
      { points },
    ],
  });
  const runs = drawn("ridden").map(
    ({ geometry }) => geometry.coordinates.length,
  );
  expect(runs).toEqual([3, 2, 4]);
  expect(drawn("ridden")[1].properties.color).toBe("blue");
});

test("a dragged pin reports its place, and the view waits for a new fitKey", async () => {
  const pins = (count) =>
    points
      .slice(0, count)
      .map((point) => ({ ...point, text: "1", accessibilityLabel: "Pin" }));
  const onMarkerMove = jest.fn();
  await show({ markers: pins(2), fitKey: 1, onMarkerMove });
  fireEvent(screen.getAllByTestId("map:ViewAnnotation")[1], "dragEnd", {
    nativeEvent: { lngLat: [11.6, 49.7] },
  });
  expect(onMarkerMove).toHaveBeenCalledWith(1, { lat: 49.7, lon: 11.6 });

  const northEdge = () => propsOf("Camera")[0].bounds[3];
  screen.rerender(mapWith({ markers: pins(4), fitKey: 1 }));
  expect(northEdge()).toBeCloseTo(49.51, 5);
  screen.rerender(mapWith({ markers: pins(4), fitKey: 2 }));
  expect(northEdge()).toBeCloseTo(49.53, 5);
});

test("a poster is ready only with no live map that Android would paint over its text", async () => {
  mockReplies = { "/map": REGION };
  const onBackdropReady = jest.fn();
  render(
    <Poster
      ride={{ name: "Hills", startedAt: "2026-05-17T08:00:00Z" }}
      lines={[points]}
      metrics={[]}
      backdrop={{ kind: "map" }}
      onBackdropReady={onBackdropReady}
    />,
    { wrapper: QueryProvider },
  );
  for (const height of [120, 200]) {
    fireEvent(screen.getByText("Hills"), "layout", {
      nativeEvent: { layout: { height } },
    });
    expect(onBackdropReady).not.toHaveBeenLastCalledWith(true);
    await waitFor(() => {
      for (const map of screen.queryAllByTestId("map:Map"))
        fireEvent(map, "didFinishRenderingMapFully");
      for (const picture of screen.queryAllByTestId("map-picture"))
        fireEvent(picture, "loadEnd");
      expect(onBackdropReady).toHaveBeenLastCalledWith(true);
    });
    expect(screen.queryAllByTestId("map:Map")).toHaveLength(
      Platform.OS === "android" ? 0 : 1,
    );
  }
});

test("a followed map stays where the rider pans it, until it is recentered", async () => {
  await show({ follow: true, position: points[0] });
  const move = (userInteraction) =>
    fireEvent(screen.getByTestId("map:Map"), "regionWillChange", {
      nativeEvent: { userInteraction },
    });
  move(false);
  expect(propsOf("Camera")[0].center).toEqual([11.5, 49.5]);
  move(true);
  expect(propsOf("Camera")[0].center).toBeUndefined();
  fireEvent.press(screen.getByLabelText(t("map.recenter")));
  expect(propsOf("Camera")[0].center).toEqual([11.5, 49.5]);
});
