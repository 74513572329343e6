import pLimit from 'p-limit';
import { addDays } from '../../../domain/dates/calendarDate';
import { toTimestamp } from '../../../domain/dates/timestamp';
import { formatDate } from '../../../domain/format/formatDate';
import { RENEWAL_WINDOW_DAYS } from '../../../domain/vehicles/renewal';
import { formatVehicleName, type Vehicle } from '../../../domain/vehicles/vehicle';
import { region } from '../../../region/region';
import type { Unsubscribe } from '../../device/Device';
import { i18n } from '../../i18n';
import type { CoreServices } from '../createCoreServices';
import type { Resource } from '../createResource';

const ID_PREFIX = 'renewal.';
const DAYS_BEFORE_EXPIRY = [RENEWAL_WINDOW_DAYS, 14, 0];
const REMINDER_TIME = '09:00';

/** Android keeps at most 50 scheduled notifications. */
const MAX_REMINDER_COUNT = 40;

function buildReminders(vehicle: Vehicle) {
  const { id, expires } = vehicle;
  if (expires === null) return [];
  const title = i18n.t('vehicles.renewalDue');
  const body = i18n.t('vehicles.dueMessage', {
    name: formatVehicleName(vehicle),
    date: formatDate(expires),
  });
  return DAYS_BEFORE_EXPIRY.map(dayCount => {
    const localTime = { date: addDays(expires, -dayCount), time: REMINDER_TIME };
    return {
      notification: { id: `${ID_PREFIX}${id}.${expires}.${dayCount}`, title, body },
      fireAt: new Date(toTimestamp(localTime, region.timeZone)),
    };
  });
}

/** Keeps the phone's scheduled notices equal to the active user's renewals, or none for a guest. */
export function createRenewalReminders({ device }: CoreServices, vehicles: Resource<Vehicle[]>) {
  const { notifications } = device;
  const runExclusively = pLimit(1);

  async function updateSchedule(): Promise<void> {
    if (!vehicles.cache.state.getState().isLoaded) return;
    const reminders = (vehicles.getData() ?? [])
      .flatMap(buildReminders)
      .filter(({ fireAt }) => fireAt > device.getCurrentTime())
      .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
      .slice(0, MAX_REMINDER_COUNT);
    const expectedIds = reminders.map(({ notification }) => notification.id);
    const scheduledIds = await notifications.getScheduledIds();

    for (const id of scheduledIds) {
      if (id.startsWith(ID_PREFIX) && !expectedIds.includes(id)) await notifications.cancel(id);
    }
    for (const { notification, fireAt } of reminders) {
      if (!scheduledIds.includes(notification.id)) {
        await notifications.schedule(notification, fireAt);
      }
    }
  }

  /** A notice that the phone refuses is retried at the next download. Home shows renewals anyway. */
  function runInBackground(task: () => Promise<unknown>): void {
    runExclusively(task).catch(() => {});
  }

  return {
    enable: () => runInBackground(() => notifications.requestPermission().then(updateSchedule)),

    start(): Unsubscribe {
      runInBackground(updateSchedule);
      return vehicles.cache.state.subscribe(() => runInBackground(updateSchedule));
    },
  };
}
