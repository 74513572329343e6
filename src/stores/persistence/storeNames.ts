/** Every persisted store. A name is part of the stored format: renaming one loses its data. */
export const storeNames = [
  'agencyConfig', 'cart', 'chosenTown', 'courseRegistrations', 'courses', 'currentUser', 'guestCart', 'laws', 'licenses', 'mapChoices', 'memberships', 'observationDrafts', 'observations', 'openOrders', 'orders', 'outbox', 'pendingAccountDeletion', 'places', 'placesRevalidation', 'products', 'projects', 'savedWaters', 'tagDrafts', 'tags', 'taxa', 'thumbnailIndex', 'vehicles',
] as const;

export type StoreName = (typeof storeNames)[number];
