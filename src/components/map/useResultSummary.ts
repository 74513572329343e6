import { useTranslation } from 'react-i18next';
import { bindUnits, describeDistance } from '../../i18n/describePlace';
import { useMapChoices } from './useMapChoices';
import type { MapResults } from './useMapResults';

/** "12 places within 25 km" */
export function useResultSummary({ matches, area }: MapResults): string {
  const { t } = useTranslation();
  const { radiusKm } = useMapChoices().choices;
  const places = t('map.results.placeCount', { count: matches.length });
  return area.isAroundOrigin
    ? t('map.results.within', { places, radius: bindUnits(describeDistance(radiusKm)) })
    : t('map.results.withinArea', { places });
}
