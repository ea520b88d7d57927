import { getDocumentAsync } from "expo-document-picker";
import type { FileToShare, PickedFile } from "./fileTypes";

const DOWNLOAD_GRACE_MS = 60_000;

export async function pickRideFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: [".gpx", ".fit"],
    base64: false,
  });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

/** A browser downloads the file instead. */
export async function shareFile(file: FileToShare): Promise<void> {
  const blob = new Blob([file.content as BlobPart], { type: file.mimeType });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}
