export {
  checkFileSize,
  MAX_FILE_MB,
  MAX_XML_DEPTH,
  RideFileError,
  type RideFileErrorCode,
} from "./errors";
export { parseRideFile, type RideFile } from "./parse";
export type { OnProgress } from "./reading";
export * from "./fileName";
export * from "./gpxWriter";
export * from "./prepareImport";
export * from "./saveImport";
