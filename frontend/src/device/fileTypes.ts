import type { FileSource } from "@ride-tracker/core/archive";

export interface PickedFile extends FileSource {
  /** Deletes the copy that picking made. */
  release(): void;
}

export interface SharedAs {
  /** Must be safe as a file name; see `fileNameOf`. */
  name: string;
  mimeType: string;
  /** The type as iOS names it. */
  uti: string;
}

export interface FileToShare extends SharedAs {
  content: string | Uint8Array;
}

/** Makes a file that is too large for memory, piece by piece. */
export type FileMaker<T> = (write: (bytes: Uint8Array) => void) => Promise<T>;

export const FILE_TYPES = {
  gpx: { mimeType: "application/gpx+xml", uti: "com.topografix.gpx" },
  fit: { mimeType: "application/vnd.ant.fit", uti: "public.data" },
};
