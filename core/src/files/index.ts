export {
  checkFileSize,
  MAX_FILE_BYTES,
  MAX_FILE_MB,
  MAX_XML_DEPTH,
  RideFileError,
} from "./errors";
export { parseRideFile } from "./parse";
export type { OnProgress } from "./reading";
export * from "./fileName";
export * from "./gpxWriter";
export * from "./prepareImport";
export * from "./saveImport";
