import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDestination } from '../../../domain/placeDetail/getDestination';
import { splitAmenities } from '../../../domain/placeDetail/splitAmenities';
import type { Place } from '../../../domain/places/place';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { useExternalActions } from '../../hooks/useExternalActions';
import { describeOffset, joinFacts } from '../../i18n/describePlace';
import { colors } from '../../theme';
import { Column } from '../common/Column';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { useOpenPlace } from '../map/useOpenPlace';
import { placeAppearance } from '../mapCanvas/placeAppearance';

interface NearbyRowProps {
  match: PlaceMatch;
  /** The special-law water that a launch leads to. */
  restrictedWater: Place | undefined;
}

/** A launch or a shop: the row opens it, and the button beside the row gives directions. */
export function NearbyRow({ match, restrictedWater }: NearbyRowProps) {
  const { t } = useTranslation();
  const { openDirections } = useExternalActions();
  const openPlace = useOpenPlace();
  const { place, hasSpecialLaw } = match;
  const { icon, color } = placeAppearance[place.type];
  const launchKinds = splitAmenities(place.amenities).known.map(key =>
    t(`placeDetail.knownAmenities.${key}`),
  );
  return (
    <Row gap={0}>
      <Column fills>
        <ListRow
          icon={icon}
          iconFill={color}
          label={place.name}
          description={joinFacts([
            describeOffset(match),
            hasSpecialLaw && t('laws.specialLaw'),
            joinFacts(launchKinds) || place.hours,
            restrictedWater && t('placeDetail.laws.onWater', { name: restrictedWater.name }),
          ])}
          trailing={false}
          onPress={() => openPlace(place.id)}
        />
      </Column>
      <IconButton
        icon="directions"
        color="water"
        label={t('placeDetail.actions.directionsTo', { name: place.name })}
        onPress={() => openDirections(getDestination(place, null))}
        style={styles.directions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  directions: { marginRight: 10, backgroundColor: colors.raised },
});
