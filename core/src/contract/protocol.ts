import { Refusal } from "./errors";

/** Goes up with each change to the API or to a record that an earlier app or server cannot follow. */
export const PROTOCOL = 2;
const OLDEST_PROTOCOL = 1;
export const PROTOCOL_HEADER = "x-protocol";

/** The version that a request names. Release 0.1.0 names none. A mismatch is a 503, so rides stay pending. */
export function protocolOf(header: unknown): number {
  const version = Number(header ?? 1);
  if (version > PROTOCOL)
    throw new Refusal(
      503,
      "update_server",
      "The server is older than this app. It must be updated.",
    );
  if (version >= OLDEST_PROTOCOL) return version;
  throw new Refusal(
    503,
    "update_app",
    "This app is too old for the server. Update the app.",
  );
}
