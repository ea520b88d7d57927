export {
  checkFileSize,
  MAX_FILE_BYTES,
  MAX_FILE_MB,
  MAX_XML_DEPTH,
  messageOf,
  RideFileError,
  type RideFileErrorCode,
} from "./errors";
export { isFitRide, parseRideFile } from "./parse";
export type { OnProgress } from "./reading";
export * from "./fileName";
export * from "./gpxWriter";
export * from "./gzip";
export * from "./prepareImport";
export * from "./saveImport";
