import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import { gpxTrack } from "@ride-tracker/core/testing/gpxFiles";
import { sensorRide } from "@ride-tracker/core/testing/rides";
import { saveImportAsRide } from "@ride-tracker/core/files";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { useFileReading } from "../src/hooks/useFileReading";
import { useRideExport } from "../src/hooks/useRideExport";
import "../src/i18n";
import { fileErrorText } from "../src/navigation/screens/import/fileErrorText";
import { Providers, signInForTest } from "./support/accounts";
import { disk, readBytes } from "./support/expoFileSystem";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const points = sensorRide(200);
let account;

beforeAll(async () => {
  account = await signInForTest();
});
beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

async function mounted(hook) {
  const { result } = renderHook(hook, { wrapper: Providers });
  await waitFor(() => expect(result.current).toBeTruthy());
  return result;
}

async function readingOf(name, bytes) {
  const uri = "file:///cache/picked";
  if (bytes) disk.set(uri, bytes);
  getDocumentAsync.mockResolvedValue({ assets: bytes && [{ name, uri }] });
  const hook = await mounted(useFileReading);
  await act(() => hook.current.chooseFile());
  return hook.current.reading;
}

async function exported(format, ride) {
  const hook = await mounted(() => useRideExport(format));
  const calls = shareAsync.mock.calls.length;
  act(() => hook.current.exportRide(ride));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(calls + 1));
  const [uri, options] = shareAsync.mock.lastCall;
  return { hook, uri, options, content: disk.get(uri) };
}

test("a picked Latin-1 GPX is read, and its copy deleted", async () => {
  const text = gpxTrack(points, "Zürich", "ISO-8859-1");
  const { prepared } = await readingOf("a.gpx", Buffer.from(text, "latin1"));
  expect(prepared).toMatchObject({
    name: "Zürich",
    figures: { distanceM: 1500 },
  });
  expect(disk.size).toBe(0);
});

test("a file over the limit is refused unread", async () => {
  const { error } = await readingOf("film.gpx", new Uint8Array(21 << 20));
  expect(fileErrorText(error)).toBe("File is larger than the limit of 20 MB.");
  expect(readBytes.mock.calls.map(([, , length]) => length)).toEqual([4]);
  expect(disk.size).toBe(0);
});

test("cancelling the picker changes nothing", async () => {
  expect(await readingOf("", null)).toEqual({ status: "none" });
});

test("an imported FIT is shared as its own bytes or as GPX, and a failure is told", async () => {
  const bytes = fitFile(points);
  const { prepared } = await readingOf("To work.fit", bytes);
  const id = await saveImportAsRide(account.store, prepared, {});
  const ride = await account.store.get("ride", id);

  const fit = await exported("fit", ride);
  expect(fit.uri).toMatch(/^file:\/\/\/cache\/2026-05-1\d-To-work\.fit$/);
  expect([...fit.content]).toEqual([...bytes]);

  shareAsync.mockRejectedValueOnce(new Error("No app can take it."));
  const gpx = await exported("gpx", ride);
  expect(gpx.content.match(/<trkpt/g)).toHaveLength(201);
  expect(gpx.options.mimeType).toBe("application/gpx+xml");
  await waitFor(() =>
    expect(gpx.hook.current.errorMessage).toMatch(/could not be shared/),
  );
});
