import { formatDate } from '../../../domain/format/formatDate';
import type { UnseenStocking } from '../../../domain/savedWaters/listUnseenStockings';
import type { LocalNotification } from '../../device/Device';
import { i18n } from '../../i18n';
import { describeStockingDay, joinFacts } from '../../i18n/describePlace';

/** One notification for a whole sync, or null when `newStockings` is empty. */
export function buildStockingNotification(
  newStockings: UnseenStocking[],
): LocalNotification | null {
  const [newest] = newStockings;
  if (!newest) return null;
  const { place, stocking } = newest;
  const count = newStockings.length;
  return {
    id: `stocking.${place.id}`,
    title: i18n.t('placeDetail.saved.notificationTitle', { count, name: place.name }),
    body:
      count === 1
        ? joinFacts([describeStockingDay(place, stocking), formatDate(stocking.date)])
        : joinFacts(newStockings.map(entry => entry.place.name)),
  };
}
