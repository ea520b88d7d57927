import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileMaker, FileToShare, PickedFile, SharedAs } from "./fileTypes";

/** None if the rider cancels. */
export async function pickRideFiles(): Promise<PickedFile[]> {
  // Phones know no type for GPX or FIT, so any filter would grey them out.
  const { assets } = await getDocumentAsync({ type: "*/*", multiple: true });
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri);
    const { size } = copy;
    return {
      name,
      size,
      async read(offset, length) {
        if (offset >= size) return new Uint8Array();
        const handle = copy.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(Math.min(length, size - offset));
        } finally {
          handle.close();
        }
      },
      release: () => {
        if (copy.exists) copy.delete();
      },
    };
  });
}

/** Opens the system's share sheet. */
export async function shareFile(file: FileToShare): Promise<void> {
  // Left for the system to clear: the receiving app may read it long after the sheet closes.
  const cached = new File(Paths.cache, file.name);
  cached.create({ overwrite: true });
  cached.write(file.content);
  await shareAsync(cached.uri, { mimeType: file.mimeType, UTI: file.uti });
}

export async function shareLargeFile<T>(
  { name, mimeType, uti }: SharedAs,
  make: FileMaker<T>,
): Promise<T> {
  const cached = new File(Paths.cache, name);
  cached.create({ overwrite: true });
  const handle = cached.open(FileMode.WriteOnly);
  const result = await make((bytes) => handle.writeBytes(bytes)).finally(() =>
    handle.close(),
  );
  await shareAsync(cached.uri, { mimeType, UTI: uti });
  return result;
}
