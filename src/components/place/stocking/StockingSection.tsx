import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '../../../../domain/dates/calendarDate';
import { buildStockingHistory } from '../../../../domain/placeDetail/buildStockingHistory';
import type { Place } from '../../../../domain/places/place';
import { useToday } from '../../../hooks/useToday';
import { Notice } from '../../common/Notice';
import { Section } from '../../common/Section';
import { LatestStocking } from './LatestStocking';
import { StockingChart } from './StockingChart';
import { StockingList } from './StockingList';

export function StockingSection({ place }: { place: Place }) {
  const { t } = useTranslation();
  const history = buildStockingHistory(place.stockings, useToday());
  const [chosenYear, setChosenYear] = useState<number>();
  const title = t('placeDetail.stocking.title');

  if (!history) {
    return place.type === 'stocked_water' ? (
      <Section title={title}>
        <Notice tone="hint" icon="fish-off" message={t('placeDetail.stocking.none')} />
      </Section>
    ) : null;
  }

  const year = chosenYear ?? getYear(history.latest.date);
  return (
    <Section title={title}>
      <LatestStocking place={place} stocking={history.latest} />
      <StockingChart history={history} selectedYear={year} onSelectYear={setChosenYear} />
      <StockingList key={year} history={history} year={year} />
    </Section>
  );
}
