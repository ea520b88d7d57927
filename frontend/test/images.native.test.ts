import { Asset, requestPermissionsAsync } from "expo-media-library";
import { saveImage, withImageForm } from "../src/device/images";
import { disk } from "./support/expoFileSystem";

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);

test("a poster is added to the library with no right to read it, and leaves no file behind", async () => {
  const added = [];
  Asset.create.mockImplementation(async (uri) => added.push(disk.get(uri)));
  expect(await saveImage({ content: JPEG })).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);

  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await saveImage({ content: JPEG })).toBe(false);
  expect([added, disk.size]).toEqual([[JPEG], 0]);
});

test("an upload's file lasts as long as the request, even one that fails", async () => {
  const upload = withImageForm(JPEG, async () => {
    await Promise.resolve();
    expect([...disk.values()]).toEqual([JPEG]);
    throw new Error("offline");
  });
  await expect(upload).rejects.toThrow("offline");
  expect(disk.size).toBe(0);
});
