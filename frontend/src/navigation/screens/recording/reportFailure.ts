import { showToast } from "../../../components";
import { errorText } from "../../../i18n/errorText";

/** For a command that hardly ever fails, and has no place of its own to say so. */
export function reportFailure(command: Promise<void>): void {
  command.catch((error: unknown) => showToast(errorText(error)));
}
