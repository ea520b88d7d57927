import { ApiFailure } from "@ride-tracker/core/api";
import { t } from ".";
import { errors } from "./texts/en.json";

const isKnownCode = (code: string): code is keyof typeof errors =>
  Object.hasOwn(errors, code);

/** The rider's text for an API error code, such as a refused record's. */
export function refusalText(code: string, waypoint?: number): string {
  return t(`errors.${isKnownCode(code) ? code : "refused"}`, {
    number: waypoint,
  });
}

/** What to say if the app and the server are of versions that cannot sync. */
export function updateText(code: string): string | undefined {
  return code.startsWith("update_") ? refusalText(code) : undefined;
}

/** No answer came from our API, as in airplane mode or behind a Wi-Fi login page. */
export function isUnreachable(error: unknown): boolean {
  return (
    error instanceof ApiFailure &&
    ["unreachable", "bad_reply"].includes(error.code)
  );
}

/** The rider's text for anything thrown. */
export function errorText(error: unknown): string {
  if (!(error instanceof ApiFailure)) return t("errors.unexpected");
  if (isUnreachable(error)) return t("errors.unreachable");
  if (error.kind === "outage" && !isKnownCode(error.code))
    return t("errors.server");
  return refusalText(error.code, error.waypoint);
}
