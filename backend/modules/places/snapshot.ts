import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import pLimit from 'p-limit';
import { createPlaceIndex } from '../../../domain/places/createPlaceIndex';
import type { Place } from '../../../domain/places/place';
import type { Timestamp } from '../../../domain/dates/timestamp';
import type { Database } from '../../db/database';
import {
  findPlacesPublishedAt,
  getPublicationVersion,
  listLawPlaceIds,
  listPlaces,
} from './queries';

interface PublishedPlaces {
  places: Place[];
  lawPlaceIds: string[];
  publishedAt?: Timestamp;
}

export type PlaceSnapshot = Awaited<ReturnType<typeof buildPlaceSnapshot>>;

/** Indexes, serializes and compresses once per publication, so that a request does none of it. */
export async function buildPlaceSnapshot({ places, lawPlaceIds, publishedAt }: PublishedPlaces) {
  const jsonByPlace = new Map(places.map(place => [place, JSON.stringify(place)]));
  const serializePlaces = (selection: Place[]) =>
    Buffer.from(`[${selection.map(place => jsonByPlace.get(place)).join(',')}]`);
  const body = serializePlaces(places);
  return {
    index: createPlaceIndex(places, lawPlaceIds),
    serializePlaces,
    body,
    gzipBody: await promisify(gzip)(body, { level: 9 }),
    // Weak, because the plain and the compressed body share it.
    etag: `W/"${createHash('sha256').update(body).digest('base64url')}"`,
    lastModified: publishedAt && new Date(publishedAt).toUTCString(),
  };
}

/** One database snapshot, so that a concurrent import is seen whole or not at all. */
function readPublishedPlaces(db: Database): Promise<PublishedPlaces> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => ({
      places: await listPlaces(transaction),
      lawPlaceIds: await listLawPlaceIds(transaction),
      publishedAt: await findPlacesPublishedAt(transaction),
    }));
}

/**
 * Returns a function that resolves to a snapshot holding every publication committed before the
 * call. Calls that arrive during a version check share the next check, never the running one.
 */
export function createSnapshotReader(db: Database): () => Promise<PlaceSnapshot> {
  const runExclusively = pLimit(1);
  let cached: { version: string; snapshot: PlaceSnapshot } | undefined;
  let queuedCheck: Promise<PlaceSnapshot> | undefined;

  async function checkVersion(): Promise<PlaceSnapshot> {
    queuedCheck = undefined;
    const version = await getPublicationVersion(db);
    if (version !== cached?.version) {
      cached = { version, snapshot: await buildPlaceSnapshot(await readPublishedPlaces(db)) };
    }
    return cached.snapshot;
  }

  return () => (queuedCheck ??= runExclusively(checkVersion));
}
