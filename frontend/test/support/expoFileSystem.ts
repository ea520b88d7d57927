/** Contents by address. */
export const disk = new Map();
export const readBytes = jest.fn(async (uri) => new Uint8Array(disk.get(uri)));

export const Paths = { cache: "file:///cache" };

export function File(...parts) {
  const uri = parts.join("/");
  return {
    uri,
    exists: disk.has(uri),
    size: disk.get(uri)?.length,
    bytes: () => readBytes(uri),
    create: () => disk.set(uri, ""),
    write: (content) => disk.set(uri, content),
    delete: () => disk.delete(uri),
  };
}
