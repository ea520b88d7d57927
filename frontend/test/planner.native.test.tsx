import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { App } from "../src/App";
import { common, errors, routes, tabs } from "../src/i18n/texts/en.json";
import { signInOnboarded } from "./support/accounts";
import { FIXED_ROUTE, fixedRouteApi } from "./support/fixedRouteApi";
import { phone } from "./support/phone";

jest.mock("@ride-tracker/core/api", () => ({
  ...jest.requireActual("@ride-tracker/core/api"),
  httpTransport: () =>
    require("./support/fixedRouteApi").fixedRouteApi.transport,
}));

configure({ asyncUtilTimeout: 30_000 });

async function press(label) {
  const button = await screen.findByRole("button", { name: label });
  await act(async () => fireEvent.press(button));
}
const at = (lat, lon) => ({ nativeEvent: { lngLat: [lon, lat] } });

async function planByTapping() {
  const { store } = await signInOnboarded();
  render(<App />);
  fireEvent.press(await screen.findByLabelText(tabs.Routes));
  await press(routes.plan);
  await screen.findByText(routes.planner.pickStart);
  fireEvent.press(screen.getByTestId("map:Map"), at(50, 11.5));
  await screen.findByText(routes.planner.pickEnd);
  fireEvent.press(screen.getByTestId("map:Map"), at(50.01, 11.52));
  await screen.findByText(routes.warnings.unpaved);
  return store;
}

beforeEach(() => {
  fixedRouteApi.online = true;
  phone.beforeSql = null;
});
afterEach(() => jest.restoreAllMocks());

test("a route that cannot be saved says so, and is saved at the next try", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const store = await planByTapping();
  screen.getByText(routes.ascentUnknown);
  await press(routes.planner.save);
  phone.beforeSql = (_, text) => {
    if (text.startsWith("INSERT")) throw new Error("disk is full");
  };
  await press(common.save);
  await screen.findByText(errors.unexpected);

  phone.beforeSql = null;
  await press(common.save);
  await screen.findByText(routes.navigate);
  expect(await store.list("route")).toMatchObject([
    { ...FIXED_ROUTE, name: "3\u00a0km route", syncState: "pending" },
  ]);
});

test("a stop dragged offline leaves nothing to save until planning works again", async () => {
  await planByTapping();
  fixedRouteApi.online = false;
  const [, end] = screen.getAllByTestId("map:ViewAnnotation");
  await act(async () => end.props.onDragEnd(at(50.02, 11.53)));
  await screen.findByText(routes.planner.offline);
  expect(screen.getByLabelText(routes.planner.save)).toBeDisabled();

  fixedRouteApi.online = true;
  await press(common.retry);
  await waitFor(() =>
    expect(fixedRouteApi.requests.at(-1).waypoints[1]).toEqual([50.02, 11.53]),
  );
  await screen.findByText(routes.warnings.unpaved);
});
