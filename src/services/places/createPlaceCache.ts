import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Timestamp } from '../../../domain/dates/timestamp';
import { createPlaceIndex, type PlaceIndex } from '../../../domain/places/createPlaceIndex';
import type { Unsubscribe } from '../../device/Device';
import { combineSubscriptions } from '../combineSubscriptions';
import type { CoreServices } from '../createCoreServices';
import type { LawServices } from '../laws/createLawServices';
import { downloadPlaces, placeSnapshotSchema } from './placeSnapshot';

interface PlaceCacheState {
  /** Undefined until both the places and the laws that mark them are on the phone. */
  index?: PlaceIndex;
  /** When the server last confirmed the places. */
  savedAt?: Timestamp;
  publishedAt?: Timestamp | null;
  /** Whether the phone's files have been read. */
  isLoaded: boolean;
}

/** The whole state, kept on the phone without expiry and replaced in one step. */
export function createPlaceCache(core: CoreServices, { sections }: LawServices) {
  const { api, device, persistence, queryClient } = core;
  const state = createStore<PlaceCacheState>(() => ({ isLoaded: false }));
  const storeOptions = { scope: 'device', durability: 'bestEffort', initialValue: null } as const;
  const snapshotStore = persistence.createStore({
    ...storeOptions,
    name: 'places',
    medium: 'files',
    schema: placeSnapshotSchema.nullable(),
  });
  // Apart from the snapshot, so that a 304 does not rewrite the large file.
  const revalidationStore = persistence.createStore({
    ...storeOptions,
    name: 'placesRevalidation',
    schema: z.object({ etag: z.string().nullable(), savedAt: z.iso.datetime() }).nullable(),
  });
  let indexedLawPlaceIds: string[] = [];

  function updateState(): void {
    const isLoaded = [snapshotStore, sections.cache].every(
      store => store.state.getState().isLoaded,
    );
    const snapshot = snapshotStore.getValue();
    const lawPlaceIds = sections.getData()?.flatMap(section => section.placeIds);
    if (!snapshot || !lawPlaceIds) return state.setState({ isLoaded }, true);

    let { index } = state.getState();
    if (index?.places !== snapshot.places || !shallow(lawPlaceIds, indexedLawPlaceIds)) {
      index = createPlaceIndex(snapshot.places, lawPlaceIds);
      indexedLawPlaceIds = lawPlaceIds;
    }
    const revalidation = revalidationStore.getValue();
    const { savedAt } = revalidation?.etag === snapshot.etag ? revalidation : snapshot;
    state.setState({ index, savedAt, publishedAt: snapshot.publishedAt, isLoaded });
  }

  /** A download that is already running may predate the places, so it is not joined. */
  async function downloadLaws(): Promise<void> {
    const lawQuery = sections.getQueryOptions();
    await queryClient.cancelQueries({ queryKey: lawQuery.queryKey });
    await queryClient.fetchQuery({ ...lawQuery, staleTime: 0 });
  }

  async function synchronizePlaces(): Promise<Timestamp> {
    await Promise.all([snapshotStore.waitUntilLoaded(), sections.cache.waitUntilLoaded()]);
    const knownEtag = (sections.getData() && snapshotStore.getValue()?.etag) ?? null;
    const download = await downloadPlaces(api, knownEtag);
    const savedAt = device.getCurrentTime().toISOString();
    if (download) {
      // New places show only with laws that are at least as new, or one could lack its warning.
      await downloadLaws();
      await snapshotStore.update(() => ({ ...download, savedAt }));
    }
    await revalidationStore.update(() => ({ etag: download ? download.etag : knownEtag, savedAt }));
    return savedAt;
  }

  const syncQuery = queryOptions({ queryKey: ['places'], queryFn: synchronizePlaces });

  /** Synchronizes, or joins the running synchronization. Never rejects. */
  const refresh = (): Promise<void> => queryClient.prefetchQuery(syncQuery);

  function start(): Unsubscribe {
    updateState();
    return combineSubscriptions([
      snapshotStore.state.subscribe(updateState),
      revalidationStore.state.subscribe(updateState),
      sections.cache.state.subscribe(updateState),
      core.subscribeToSync(refresh),
    ]);
  }

  return { state, syncQuery, refresh, start };
}
