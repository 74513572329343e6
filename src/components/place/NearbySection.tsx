import { useTranslation } from 'react-i18next';
import type { Position } from '../../../domain/geo/position';
import { findRestrictedWater } from '../../../domain/placeDetail/findRestrictedWater';
import { isRiverReach } from '../../../domain/placeDetail/getDestination';
import { nearbyGroups, type NearbyGroupName } from '../../../domain/placeDetail/placeProfiles';
import type { PlaceIndex } from '../../../domain/places/createPlaceIndex';
import type { Place } from '../../../domain/places/place';
import { useToday } from '../../hooks/useToday';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { PlaceRow } from '../map/PlaceRow';
import { NearbyRow } from './NearbyRow';

interface NearbySectionProps {
  group: NearbyGroupName;
  index: PlaceIndex;
  place: Place;
  /** The point of `place` that distances are measured from. */
  origin: Position;
}

export function NearbySection({ group, index, place, origin }: NearbySectionProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { layers, count } = nearbyGroups[group];
  const matches = index.findNearest({ origin, today, layers }, count);
  if (matches.length === 0) return null;

  const originKey = isRiverReach(place) ? 'measuredFromReach' : 'measuredFromPlace';
  return (
    <Section title={t(`placeDetail.nearby.${group}`)}>
      {group === 'waters' ? (
        // A water gets no Directions button here, so that its page and special law come first.
        matches.map(match => <PlaceRow key={match.place.id} match={match} />)
      ) : (
        <RowGroup>
          {matches.map(match => (
            <NearbyRow
              key={match.place.id}
              match={match}
              restrictedWater={findRestrictedWater(match.place, index, today)}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="caption">
        {t(`placeDetail.nearby.${originKey}`, { name: place.name })}
        {group === 'launches' && ` ${t('placeDetail.nearby.launchNote')}`}
      </Text>
    </Section>
  );
}
