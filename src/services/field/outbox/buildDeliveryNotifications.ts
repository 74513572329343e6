import type { SentObservation } from '../../../../domain/science/observation';
import type { ConfirmedTag } from '../../../../domain/tags/turkeyTag';
import type { LocalNotification } from '../../../device/Device';
import { i18n } from '../../../i18n';

/** One notification for each tag, with its number, and one for all the observations. */
export function buildDeliveryNotifications(
  tags: ConfirmedTag[],
  observations: SentObservation[],
): LocalNotification[] {
  const notifications = tags.map(({ id, confirmation }) => ({
    id: `tag-${id}`,
    title: i18n.t('outbox.notification.tagTitle'),
    body: i18n.t('outbox.notification.tagBody', { confirmation }),
  }));
  const [firstObservation] = observations;
  if (!firstObservation) return notifications;

  const values = { count: observations.length, name: firstObservation.taxonName };
  return [
    ...notifications,
    {
      id: `observation-${firstObservation.id}`,
      title: i18n.t('outbox.notification.observationTitle', values),
      body: i18n.t('outbox.notification.observationBody', values),
    },
  ];
}
