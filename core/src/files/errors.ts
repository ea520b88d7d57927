export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_XML_DEPTH = 32;

// The app translates the codes; the command line prints these.
const MESSAGES = {
  tooLarge: `File is larger than the limit of ${MAX_FILE_MB} MB.`,
  empty: "File is empty.",
  unknownFormat: "File is not a GPX or FIT file.",
  entities: "File declares XML entities, which a GPX file never needs.",
  tooDeep: `File nests its XML more than ${MAX_XML_DEPTH} levels deep.`,
  damaged: "File is damaged or cut off before its first point.",
  noTrack: "File has no track.",
  noTimes: "File has no usable times, so it can only be imported as a route.",
  unreadable: "File could not be opened.",
  badArchive: "File is a damaged, encrypted or unsupported zip or gzip.",
  bomb: "File unpacks to far more than any rides would.",
  tooLong: "File holds more than one ride can. Split it and import the parts.",
};

export type RideFileErrorCode = keyof typeof MESSAGES;

export const messageOf = (code: RideFileErrorCode): string => MESSAGES[code];

export class RideFileError extends Error {
  constructor(readonly code: RideFileErrorCode) {
    super(MESSAGES[code]);
  }
}

/** Call it with the size alone, so that a huge file is refused without being read. */
export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new RideFileError("tooLarge");
}
