import {
  MAX_FILE_MB,
  MAX_XML_DEPTH,
  RideFileError,
  type RideFileErrorCode,
} from "@ride-tracker/core/files";
import { t } from "../../../i18n";

export function fileFaultText(code: RideFileErrorCode): string {
  return t(`files.errors.${code}`, {
    megabytes: MAX_FILE_MB,
    levels: MAX_XML_DEPTH,
  });
}

export function fileErrorText(error: unknown): string {
  return fileFaultText(
    error instanceof RideFileError ? error.code : "unreadable",
  );
}
