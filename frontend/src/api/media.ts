import type { ApiClient } from "@ride-tracker/core/api";
import { mediaReplySchema, type MediaReply } from "@ride-tracker/core/contract";
import { withImageForm } from "../device/images";

/** The stored copy is private to the account. */
export function uploadImage(
  api: ApiClient,
  jpeg: Uint8Array,
): Promise<MediaReply> {
  return withImageForm(jpeg, (form) =>
    api.json(
      { method: "POST", path: "/media", form, expectedBytes: jpeg.length },
      mediaReplySchema,
    ),
  );
}
