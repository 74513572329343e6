import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/format/formatNumber';
import { knownAmenities } from '../../../domain/places/place';
import type { PlaceFilters } from '../../../domain/places/placeQuery';
import { region } from '../../../region/region';
import { useOrigin } from '../../hooks/useOrigin';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { usePlaces } from '../../hooks/usePlaces';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { HubName } from '../../navigation/routes';
import { hubColors } from '../../theme';
import { Column } from '../common/Column';
import { Text } from '../common/Text';

type PlaceHubName = Exclude<HubName, 'science'>;

const countedPlaces: Record<PlaceHubName, PlaceFilters> = {
  fish: { layers: ['stocked_water'] },
  hunt: { layers: ['wma'], amenity: knownAmenities.hunting },
  explore: { layers: ['wma'], amenity: knownAmenities.wildlifeViewing },
  rideAndBoat: { layers: ['water_access'] },
};

/** Shows the hub's summary while `count` has not been downloaded. */
function Figure({ hub, count, scope }: { hub: HubName; count: number | undefined; scope: string }) {
  const { t } = useTranslation();
  if (count === undefined) return <Text variant="heading">{t(`home.hubs.${hub}.summary`)}</Text>;
  return (
    <Column gap={0} accessible>
      <Text variant="hero" style={{ color: hubColors[hub].accent }}>
        {formatNumber(count)}
      </Text>
      <Text variant="cardTitle" maxFontSizeMultiplier={1.6}>
        {t(`home.hubs.${hub}.figure`, { count })}
      </Text>
      <Text variant="supporting" maxFontSizeMultiplier={1.6}>
        {scope}
      </Text>
    </Column>
  );
}

/** Counts within the map's radius, so that the figure matches what the hub's rows open. */
function PlaceFigure({ hub }: { hub: PlaceHubName }) {
  const { t } = useTranslation();
  const { data: placeIndex } = usePlaces();
  const { radiusKm } = usePersistedValue(useServices().places.mapChoices);
  const { origin } = useOrigin();
  const today = useToday();
  const count = useMemo(
    () => placeIndex?.findPlaces({ ...countedPlaces[hub], origin, radiusKm, today }).length,
    [hub, origin, placeIndex, radiusKm, today],
  );
  const scope = origin
    ? t(`home.figureScope.${origin.source}`, {
        radiusKm,
        townName: origin.source === 'town' ? origin.name : '',
      })
    : t('home.figureScope.region', { regionName: region.name });
  return <Figure hub={hub} count={count} scope={scope} />;
}

function ProjectFigure() {
  const { t } = useTranslation();
  const { data: projects } = useResource(useServices().field.projects);
  const count = projects?.filter(project => project.active).length;
  return <Figure hub="science" count={count} scope={t('home.figureScope.projects')} />;
}

export function HubFigure({ hub }: { hub: HubName }) {
  return hub === 'science' ? <ProjectFigure /> : <PlaceFigure hub={hub} />;
}
