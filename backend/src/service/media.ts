import { Refusal, type MediaReply } from "@ride-tracker/core/contract";
import type { Context } from "../context";
import { notFound } from "../http/errors";
import { noteWork } from "../http/fairShare";
import { insertMedia, isRideDeleted, mediaUsage } from "../repository/media";
import { withAccountLocked } from "../repository/users";
import { sha256 } from "../security/hashing";
import { cleanImage } from "./images";

export const MEDIA_QUOTA = { files: 1000, megabytes: 200 };

export async function storeMedia(
  { db, publicUrl }: Context,
  userId: string,
  upload: Buffer,
  { shared, rideId }: { shared: boolean; rideId?: string },
): Promise<MediaReply> {
  const bytes = await cleanImage(upload);
  noteWork(upload.length + bytes.length);
  const id = await withAccountLocked(db, userId, async (tx) => {
    if (rideId && (await isRideDeleted(tx, userId, rideId))) throw notFound();
    const id = await insertMedia(tx, {
      user_id: userId,
      ride_id: rideId ?? null,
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
