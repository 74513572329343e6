import { getYear } from '../../../domain/dates/calendarDate';
import { formatDate } from '../../../domain/format/formatDate';
import type { Product } from '../../../domain/store/product';
import { i18n } from '../../i18n';

export function describeAges({ minAge, maxAge }: Product): string {
  if (maxAge === null) {
    return minAge > 0 ? i18n.t('store.ages.from', { minAge }) : i18n.t('store.ages.any');
  }
  return i18n.t(minAge > 0 ? 'store.ages.range' : 'store.ages.upTo', { minAge, maxAge });
}

/** "Jan 1 – Dec 31, 2027" */
export function describeValidity({ validFrom, validTo }: Pick<Product, 'validFrom' | 'validTo'>) {
  const startStyle = getYear(validFrom) === getYear(validTo) ? 'monthDay' : 'medium';
  const from = formatDate(validFrom, startStyle);
  return i18n.t('store.dateRange', { from, to: formatDate(validTo) });
}
