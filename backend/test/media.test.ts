import { MEDIA_MAX_BYTES } from "@ride-tracker/core/contract";
import { sql } from "kysely";
import sharp from "sharp";
import { expect, test } from "vitest";
import { MEDIA_QUOTA } from "../src/service/media";
import { backendForTests, refusalOf } from "./support/backend";
import { formWith, picture } from "./support/sharing";

const backend = backendForTests();
const upload = (rider, bytes, query = "") =>
  rider.request("POST", `/media${query}`, formWith(bytes));

test("a photo is stored upright, smaller, and without its metadata", async () => {
  const rider = await backend.signIn();
  const photo = await picture("teal", 3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: "Telltale" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "47/1 6/1 0/1" },
    })
    .jpeg()
    .toBuffer();
  expect(photo.includes("Telltale")).toBe(true);

  const { url } = (
    await upload(rider, Buffer.concat([photo, Buffer.from("Telltale")]))
  ).json();
  const stored = await rider.request("GET", url);
  expect(stored.headers["content-type"]).toBe("image/jpeg");
  expect(stored.rawPayload.includes("Telltale")).toBe(false);
  const { width, height, exif, xmp, iptc } = await sharp(
    stored.rawPayload,
  ).metadata();
  expect({ width, height, exif, xmp, iptc }).toEqual({
    width: 1280,
    height: 2560,
  });
});

test("an image is private unless shared, and deleting it ends its link", async () => {
  const rider = await backend.signIn();
  const png = await picture().png().toBuffer();
  const kept = (await upload(rider, png)).json();
  const shared = (await upload(rider, png, "?shared=true")).json();
  expect(refusalOf(await backend.request("GET", kept.url))).toBe(
    "401 unauthorized",
  );
  expect(refusalOf(await backend.request("GET", `/p/${kept.id}`))).toBe(
    "404 not_found",
  );
  expect((await backend.request("GET", shared.url)).statusCode).toBe(200);
  await rider.request("DELETE", `/media/${shared.id}`);
  expect(refusalOf(await backend.request("GET", shared.url))).toBe(
    "404 not_found",
  );
});

test("what is not a whole picture of a sensible size is refused", async () => {
  const rider = await backend.signIn();
  const jpeg = await picture("teal", 800, 800).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [
    "",
    "text",
    svg,
    jpeg.subarray(0, jpeg.length / 2),
    await picture().gif().toBuffer(),
  ])
    expect(refusalOf(await upload(rider, bytes))).toBe("415 not_an_image");

  const vast = await picture("white", 8000, 7000)
    .png({ compressionLevel: 1 })
    .toBuffer();
  expect((await upload(rider, vast)).json().error.message).toContain(
    "50 megapixels",
  );
  expect(
    refusalOf(await upload(rider, Buffer.alloc(MEDIA_MAX_BYTES + 1))),
  ).toBe("413 too_large");

  const type = { "content-type": "multipart/form-data; boundary=b" };
  for (const request of [
    [{ file: "x" }],
    ["--b\r\ncut short", type],
    ["--b--\r\n", type],
  ])
    expect(refusalOf(await rider.request("POST", "/media", ...request))).toBe(
      "400 invalid_request",
    );
});

test("the quota holds under parallel uploads, and a repeated upload counts once", async () => {
  const rider = await backend.signIn();
  await sql`
    INSERT INTO media (user_id, checksum, shared, bytes)
    SELECT ${rider.user.id}, n::text, false, 'x' FROM generate_series(2, ${MEDIA_QUOTA.files}::int) n`.execute(
    backend.db,
  );
  const pictures = await Promise.all(
    ["red", "green", "blue"].map((color) => picture(color).webp().toBuffer()),
  );
  const replies = await Promise.all(
    pictures.map((bytes) => upload(rider, bytes)),
  );
  const accepted = replies.findIndex((reply) => reply.statusCode === 200);
  expect(
    replies.filter((_, index) => index !== accepted).map(refusalOf),
  ).toEqual(["403 media_quota", "403 media_quota"]);
  expect((await upload(rider, pictures[accepted])).json()).toEqual(
    replies[accepted].json(),
  );
});
