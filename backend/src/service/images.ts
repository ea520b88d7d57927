import { oneAtATime } from "@ride-tracker/core/async";
import { Refusal } from "@ride-tracker/core/contract";
import sharp from "sharp";

const MAX_MEGAPIXELS = 50;
const STORED_SIDE_PX = 2560;
/** An interlaced image, and a WebP, can only be unpacked whole. */
const MAX_INTERLACED_MEGAPIXELS = 13;

// One image at a time, on one thread, with nothing kept: a large one takes a few hundred megabytes.
const inTurn = oneAtATime();
sharp.concurrency(1);
sharp.cache(false);

// Uploads never reach sharp's other decoders, such as SVG's.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: [
    "VipsForeignLoadJpegBuffer",
    "VipsForeignLoadPngBuffer",
    "VipsForeignLoadWebpBuffer",
  ],
});

/** An upright JPEG of the same picture, with nothing else of the file in it. */
export function cleanImage(upload: Buffer): Promise<Buffer> {
  return inTurn(() => convert(upload));
}

async function convert(upload: Buffer): Promise<Buffer> {
  try {
    const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
    const { width, height, isProgressive, format, depth } =
      await image.metadata();
    const isHeldWhole = isProgressive || format === "webp";
    const megapixels =
      (isHeldWhole ? MAX_INTERLACED_MEGAPIXELS : MAX_MEGAPIXELS) /
      (depth === "uchar" ? 1 : 2);
    if (width * height > megapixels * 1e6)
      throw new Refusal(
        413,
        "too_large",
        `Such an image may have at most ${megapixels} megapixels.`,
      );
    return await image
      .autoOrient()
      .resize(STORED_SIDE_PX, STORED_SIDE_PX, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" })
      // Optimised coding would hold the whole picture once more.
      .jpeg({ quality: 88, chromaSubsampling: "4:4:4", optimiseCoding: false })
      .toBuffer();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      415,
      "not_an_image",
      "The file is not a whole JPEG, PNG or WebP image.",
    );
  }
}
