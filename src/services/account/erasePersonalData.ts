import type { NotificationAdapter } from '../../device/Device';
import type { CoreServices } from '../createCoreServices';
import type { FieldServices } from '../field/createFieldServices';
import type { PlaceServices } from '../places/createPlaceServices';
import type { SavedWaterServices } from '../savedWaters/createSavedWaterServices';

/** The services that hold personal data outside the user-scoped stores. */
export interface PersonalDataOwners {
  field: FieldServices;
  places: PlaceServices;
  savedWaters: SavedWaterServices;
}

async function cancelScheduledNotifications(notifications: NotificationAdapter): Promise<void> {
  for (const id of await notifications.getScheduledIds()) await notifications.cancel(id);
}

/** Removes a deleted account's data from the phone. The agency's public data stays cached. */
export async function erasePersonalData(
  { device, persistence, session }: CoreServices,
  { field, places, savedWaters }: PersonalDataOwners,
  userId: string,
): Promise<void> {
  if (session.state.getState().user?.id === userId) {
    // Photos are found through the active user's stores, so they go before the sign-out.
    await field.eraseUserPhotos();
    await savedWaters.store.update(() => []);
    await places.eraseChoices();
    await cancelScheduledNotifications(device.notifications);
    await session.signOut();
  }
  await persistence.eraseUserStores(userId);
}
