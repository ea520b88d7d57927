import {
  MAX_FILE_MB,
  MAX_XML_DEPTH,
  RideFileError,
} from "@ride-tracker/core/files";
import { t } from "../../../i18n";

export function fileErrorText(error: unknown): string {
  const code = error instanceof RideFileError ? error.code : "unreadable";
  return t(`files.errors.${code}`, {
    megabytes: MAX_FILE_MB,
    levels: MAX_XML_DEPTH,
  });
}
