import { Refusal } from "@ride-tracker/core/contract";
import sharp from "sharp";

const MAX_MEGAPIXELS = 50;
const STORED_SIDE_PX = 2560;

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
export async function cleanImage(upload: Buffer): Promise<Buffer> {
  try {
    const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
    const { width, height } = await image.metadata();
    if (width * height > MAX_MEGAPIXELS * 1e6)
      throw new Refusal(
        413,
        "too_large",
        `An image may have at most ${MAX_MEGAPIXELS} megapixels.`,
      );
    return await image
      .autoOrient()
      .resize(STORED_SIDE_PX, STORED_SIDE_PX, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" })
      .jpeg({ quality: 88, chromaSubsampling: "4:4:4" })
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
