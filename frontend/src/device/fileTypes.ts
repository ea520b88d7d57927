export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  read(): Promise<Uint8Array>;
  /** Deletes the copy that picking made. */
  release(): void;
}

export interface FileToShare {
  /** Must be safe as a file name; see `rideFileName`. */
  name: string;
  mimeType: string;
  /** The type as iOS names it. */
  uti: string;
  content: string | Uint8Array;
}
