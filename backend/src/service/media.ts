import { Refusal, type MediaReply } from "@ride-tracker/core/contract";
import type { Context } from "../context";
import { insertMedia, mediaUsage } from "../repository/media";
import { withAccountLocked } from "../repository/users";
import { sha256 } from "../security/hashing";
import { cleanImage } from "./images";

export const MEDIA_QUOTA = { files: 1000, megabytes: 200 };

export async function storeMedia(
  { db, publicUrl }: Context,
  userId: string,
  upload: Buffer,
  shared: boolean,
): Promise<MediaReply> {
  const bytes = await cleanImage(upload);
  const id = await withAccountLocked(db, userId, async (tx) => {
    const id = await insertMedia(tx, {
      user_id: userId,
      checksum: sha256(bytes),
      shared,
      bytes,
    });
    const used = await mediaUsage(tx, userId);
    const { files, megabytes } = MEDIA_QUOTA;
    if (used.files > files || used.bytes > megabytes * 2 ** 20)
      throw new Refusal(
        403,
        "media_quota",
        `An account may store ${files} images, of ${megabytes} MB in all.`,
      );
    return id;
  });
  return { id, url: `${publicUrl()}/${shared ? "p" : "media"}/${id}` };
}
