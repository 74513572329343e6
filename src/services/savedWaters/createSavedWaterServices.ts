import { z } from 'zod';
import type { PlaceIndex } from '../../../domain/places/createPlaceIndex';
import type { Place } from '../../../domain/places/place';
import { listUnseenStockings } from '../../../domain/savedWaters/listUnseenStockings';
import {
  createSavedWater,
  recordNewStockings,
  savedWaterSchema,
  type SavedWater,
} from '../../../domain/savedWaters/savedWater';
import type { CoreServices } from '../createCoreServices';
import type { PlaceServices } from '../places/createPlaceServices';
import { buildStockingNotification } from './buildStockingNotification';

export type SavedWaterServices = ReturnType<typeof createSavedWaterServices>;

/** Saved waters belong to the phone, not to an account, and never reach the server. */
export function createSavedWaterServices(core: CoreServices, places: PlaceServices) {
  const { device, getToday } = core;
  const store = core.persistence.createStore({
    name: 'savedWaters',
    scope: 'device',
    durability: 'required',
    schema: z.array(savedWaterSchema),
    initialValue: [],
  });

  async function saveWater(place: Place): Promise<void> {
    await store.update(waters =>
      waters.some(water => water.placeId === place.id)
        ? waters
        : [...waters, createSavedWater(place, getToday())],
    );
    // Without the permission, Home still announces new stockings.
    device.notifications.requestPermission().catch(() => {});
  }

  function removeWater(placeId: string): Promise<void> {
    return store.update(waters => waters.filter(water => water.placeId !== placeId));
  }

  function markStockingsSeen(placeIds: string[]): Promise<void> {
    const isAffected = (water: SavedWater) =>
      water.unseenStocking !== null && placeIds.includes(water.placeId);
    return store.update(waters =>
      waters.some(isAffected)
        ? waters.map(water => (isAffected(water) ? { ...water, unseenStocking: null } : water))
        : waters,
    );
  }

  /** Writes before it notifies, so that no restart can repeat a notification. */
  async function announceNewStockings(index: PlaceIndex): Promise<void> {
    const stockedWaters: SavedWater[] = [];
    await store.update(waters => {
      const today = getToday();
      const nextWaters = waters.map(water => {
        const place = index.getPlace(water.placeId);
        const stockedWater = place && recordNewStockings(water, place, today);
        if (stockedWater) stockedWaters.push(stockedWater);
        return stockedWater ?? water;
      });
      return stockedWaters.length > 0 ? nextWaters : waters;
    });
    const notification = buildStockingNotification(listUnseenStockings(stockedWaters, index));
    if (notification) await device.notifications.show(notification);
  }

  return {
    store,
    saveWater,
    removeWater,
    markStockingsSeen,
    start: () =>
      places.cache.state.subscribe(({ index }) => {
        // After a failed write the stockings are still unknown, so the next sync retries.
        if (index) announceNewStockings(index).catch(() => {});
      }),
  };
}
