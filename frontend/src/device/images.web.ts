import { toByteArray } from "base64-js";
import html2canvas from "html2canvas";
import type { View } from "react-native";
import { shareFile } from "./files";
import type { FileToShare } from "./fileTypes";

const WIDTH_PX = 1080;

/** view-shot uses this library too, but only at a desktop's blurry one pixel per point. */
export async function captureView(view: View): Promise<Uint8Array> {
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, {
    scale: WIDTH_PX / element.offsetWidth,
    logging: false,
    // The view is captured at its own size, however small a preview shows it.
    onclone(_, copy) {
      for (let it = copy.parentElement; it; it = it.parentElement)
        it.style.transform = "none";
    },
  });
  return toByteArray(canvas.toDataURL("image/jpeg", 0.95).split(",")[1]);
}

export async function saveImage(file: FileToShare): Promise<boolean> {
  await shareFile(file);
  return true;
}

export function withImageForm<T>(
  jpeg: Uint8Array,
  send: (form: FormData) => Promise<T>,
): Promise<T> {
  const form = new FormData();
  form.append(
    "file",
    new Blob([jpeg as BlobPart], { type: "image/jpeg" }),
    "poster.jpg",
  );
  return send(form);
}
