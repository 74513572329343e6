import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Place } from '../../../domain/places/place';
import { listUnseenStockings } from '../../../domain/savedWaters/listUnseenStockings';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../i18n/describeError';

/** The saved waters, with actions that show their result or failure as a toast. */
export function useSavedWaters() {
  const { t } = useTranslation();
  const { savedWaters, places, toast } = useServices();
  const waters = usePersistedValue(savedWaters.store);
  const index = useStore(places.cache.state, state => state.index);

  function reportResult(action: Promise<void>, successMessage: string | null): void {
    action.then(
      () => toast.setState({ message: successMessage }),
      (error: unknown) => toast.setState({ message: describeError(error) }),
    );
  }

  return {
    waters,
    unseenStockings: index ? listUnseenStockings(waters, index) : [],
    isSaved: (placeId: string) => waters.some(water => water.placeId === placeId),
    saveWater: (place: Place) =>
      reportResult(savedWaters.saveWater(place), t('placeDetail.saved.savedToast')),
    removeWater: (placeId: string) =>
      reportResult(savedWaters.removeWater(placeId), t('placeDetail.saved.removedToast')),
    dismissStockings: () =>
      reportResult(savedWaters.markStockingsSeen(waters.map(water => water.placeId)), null),
  };
}
