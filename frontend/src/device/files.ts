import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileToShare, PickedFile } from "./fileTypes";

/** `null` if the rider cancels. */
export async function pickRideFile(): Promise<PickedFile | null> {
  // Phones know no type for GPX or FIT, so any filter would grey them out.
  const { assets } = await getDocumentAsync({ type: "*/*" });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: copy.size,
    read: () => copy.bytes(),
    release: () => {
      if (copy.exists) copy.delete();
    },
  };
}

/** Opens the system's share sheet. */
export async function shareFile(file: FileToShare): Promise<void> {
  // Left for the system to clear: the receiving app may read it long after the sheet closes.
  const cached = new File(Paths.cache, file.name);
  cached.create({ overwrite: true });
  cached.write(file.content);
  await shareAsync(cached.uri, { mimeType: file.mimeType, UTI: file.uti });
}
