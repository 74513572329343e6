import { createHash } from 'node:crypto';
import { createPlaceIndex } from '../../../domain/places/createPlaceIndex';
import type { Place } from '../../../domain/places/place';
import type { Timestamp } from '../../../domain/dates/timestamp';
import type { Database } from '../../db/database';
import { buildCachedJson } from '../../http/cachedJson';
import { createPublicationCache } from '../publications/createPublicationCache';
import { findPlacesPublishedAt, listLawPlaceIds, listPlaces } from './queries';

interface PublishedPlaces {
  places: Place[];
  lawPlaceIds: string[];
  publishedAt?: Timestamp;
}

export type PlaceSnapshot = Awaited<ReturnType<typeof buildPlaceSnapshot>>;

/** A 304 then also tells the phone that its special-law marks are current. */
function extendEtag(bodyEtag: string, lawPlaceIds: string[]): string {
  const content = JSON.stringify([bodyEtag, [...lawPlaceIds].sort()]);
  return `W/"${createHash('sha256').update(content).digest('base64url')}"`;
}

/** Indexes, serializes and compresses once per publication, so that a request does none of it. */
export async function buildPlaceSnapshot({ places, lawPlaceIds, publishedAt }: PublishedPlaces) {
  const jsonByPlace = new Map(places.map(place => [place, JSON.stringify(place)]));
  const serializePlaces = (selection: Place[]) =>
    Buffer.from(`[${selection.map(place => jsonByPlace.get(place)).join(',')}]`);
  const json = await buildCachedJson(serializePlaces(places));
  return {
    index: createPlaceIndex(places, lawPlaceIds),
    serializePlaces,
    wholeState: { ...json, etag: extendEtag(json.etag, lawPlaceIds) },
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

export function createSnapshotReader(db: Database): () => Promise<PlaceSnapshot> {
  return createPublicationCache(db, async () => buildPlaceSnapshot(await readPublishedPlaces(db)));
}
