import { formatDateTime } from '../../../../domain/format/formatDate';
import { getTaxonName } from '../../../../domain/science/taxon';
import { region } from '../../../../region/region';
import { i18n } from '../../../i18n';
import type { OutboxItem } from './outboxItem';

/** "Turkey tag · May 4, 2027, 5:42 AM" */
export function describeOutboxItem(item: OutboxItem): string {
  if (item.kind === 'tag') {
    const dateTime = formatDateTime(item.body.takenAt, region.timeZone);
    return i18n.t('outbox.tagItem', { dateTime });
  }
  const dateTime = formatDateTime(item.body.observedAt, region.timeZone);
  return i18n.t('outbox.observationItem', { name: getTaxonName(item.taxon), dateTime });
}
