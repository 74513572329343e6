import { useTranslation } from 'react-i18next';
import type { Position } from '../../../domain/geo/position';
import { usePlaces } from '../../hooks/usePlaces';
import { useToday } from '../../hooks/useToday';
import { Section } from '../common/Section';
import { PlaceRow } from '../map/PlaceRow';

/** The tagging station nearest to `origin`, from the places saved on the phone. */
export function NearestStation({ origin }: { origin: Position }) {
  const { t } = useTranslation();
  const today = useToday();
  const [match] =
    usePlaces().data?.findNearest({ origin, today, layers: ['tagging_station'] }, 1) ?? [];
  if (!match) return null;
  return (
    <Section title={t('tagging.detail.nearestStation')}>
      <PlaceRow match={match} />
    </Section>
  );
}
