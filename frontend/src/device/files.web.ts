import { getDocumentAsync } from "expo-document-picker";
import type { FileMaker, FileToShare, PickedFile, SharedAs } from "./fileTypes";

const DOWNLOAD_GRACE_MS = 60_000;

export async function pickRideFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: [".gpx", ".fit", ".gz", ".zip"],
    multiple: true,
    base64: false,
  });
  return (assets ?? []).flatMap(({ file, uri }) =>
    file
      ? {
          name: file.name,
          size: file.size,
          read: async (offset, length) =>
            new Uint8Array(
              await file.slice(offset, offset + length).arrayBuffer(),
            ),
          release: () => URL.revokeObjectURL(uri),
        }
      : [],
  );
}

function download({ name, mimeType }: SharedAs, parts: BlobPart[]): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

/** A browser downloads the file instead. */
export async function shareFile(file: FileToShare): Promise<void> {
  download(file, [file.content as BlobPart]);
}

export async function shareLargeFile<T>(
  file: SharedAs,
  make: FileMaker<T>,
): Promise<T> {
  const parts: BlobPart[] = [];
  const result = await make((bytes) => parts.push(bytes.slice()));
  download(file, parts);
  return result;
}
