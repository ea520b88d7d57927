import type { ApiClient } from "@ride-tracker/core/api";
import { mediaReplySchema, type MediaReply } from "@ride-tracker/core/contract";
import { withImageForm } from "../device/images";

/** The system takes a whole image at once, and shows no progress while it drains. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** The stored copy is private to the account, and is deleted with its ride. */
export function uploadImage(
  api: ApiClient,
  rideId: string,
  jpeg: Uint8Array,
): Promise<MediaReply> {
  return withImageForm(jpeg, (form) =>
    api.json(
      {
        method: "POST",
        path: "/media",
        query: { rideId },
        form,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      },
      mediaReplySchema,
    ),
  );
}
