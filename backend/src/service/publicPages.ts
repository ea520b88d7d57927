import timeZoneAt from "@photostructure/tz-lookup";
import {
  handle,
  type PublicProfile,
  type PublicRide,
  type SharedRide,
} from "@ride-tracker/core/contract";
import {
  publicDay,
  publicFigures,
  visibleLines,
} from "@ride-tracker/core/privacy";
import { levelOf } from "@ride-tracker/core/progress";
import { decodeTrack } from "@ride-tracker/core/track";
import { z } from "zod";
import type { Context } from "../context";
import { noteWork } from "../http/fairShare";
import {
  findPublishedProfile,
  findPublishedRide,
  keepPublicTrack,
  listPublishedRides,
  riddenMeters,
  type PublicTrack,
  type PublishedRide,
} from "../repository/publicRides";

export const RIDES_PER_PAGE = 6;
const POINT_WORK = 20;

async function makePublicTrack(
  { db, syncRepository }: Context,
  published: PublishedRide,
): Promise<PublicTrack | undefined> {
  const file = await syncRepository.file(
    published.userId,
    published.id,
    "track",
  );
  if (!file) return undefined;
  const track = decodeTrack(file.bytes);
  noteWork(track.length * POINT_WORK);
  const outline = {
    date: publicDay(
      published.ride.startedAt,
      track[0] ? timeZoneAt(track[0].lat, track[0].lon) : "UTC",
    ),
    lines: visibleLines(track, published.privacySecret),
  };
  await keepPublicTrack(db, published, outline);
  return outline;
}

async function toPublicRide(
  context: Context,
  published: PublishedRide,
): Promise<PublicRide | undefined> {
  const { id, ride, privacySecret } = published;
  const outline =
    published.outline ?? (await makePublicTrack(context, published));
  noteWork(published.bytes + (outline?.lines.flat().length ?? 0) * POINT_WORK);
  return (
    outline && {
      id,
      name: ride.name,
      ...publicFigures(ride, privacySecret),
      ...outline,
    }
  );
}

/** `undefined` alike for a ride that is private, deleted or unknown. */
export async function readSharedRide(
  context: Context,
  link: string,
): Promise<SharedRide | undefined> {
  const { db } = context;
  const id = z.uuid().toLowerCase().safeParse(link).data;
  const published = id && (await findPublishedRide(db, id));
  if (!published) return undefined;
  const ride = await toPublicRide(context, published);
  const profile = await findPublishedProfile(db, "users.id", published.userId);
  const rider = profile
    ? { displayName: profile.displayName, handle: profile.handle }
    : null;
  return ride && { ...ride, rider };
}

export async function readPublicProfile(
  context: Context,
  link: string,
  page: number,
): Promise<PublicProfile | undefined> {
  const { db, now } = context;
  const name = handle.safeParse(link).data;
  const profile =
    name && (await findPublishedProfile(db, "users.handle", name));
  if (!profile) return undefined;
  const { totalM, yearM } = await riddenMeters(
    db,
    profile.userId,
    new Date(now()).getUTCFullYear(),
  );
  const listed = await listPublishedRides(
    db,
    profile.userId,
    page * RIDES_PER_PAGE,
    RIDES_PER_PAGE + 1,
  );
  const rides: (PublicRide | undefined)[] = [];
  // One track in memory at a time.
  for (const published of listed.slice(0, RIDES_PER_PAGE))
    rides.push(await toPublicRide(context, published));
  return {
    displayName: profile.displayName,
    handle: name,
    level: levelOf(totalM / 1000).level,
    // Down, so that the total never shows a level's threshold before the level.
    totalKm: Math.floor(totalM / 1000),
    yearKm: Math.floor(yearM / 1000),
    rides: rides.filter((ride) => ride !== undefined),
    more: listed.length > RIDES_PER_PAGE,
  };
}
