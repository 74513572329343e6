import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitAmenities, type KnownAmenity } from '../../../domain/placeDetail/splitAmenities';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { describePlaceType } from '../../i18n/describePlace';
import type { OriginState } from '../../services/places/createOriginService';
import { radii, sizes, spacing } from '../../theme';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { placeAppearance } from '../mapCanvas/placeAppearance';
import { describeLocality, describeOriginDistance } from './describePlaceDetail';
import { BACKDROP_EDGE_HEIGHT, HeroBackdrop } from './HeroBackdrop';

const amenityIcons: Record<KnownAmenity, IconName> = {
  trailerRamp: 'truck-trailer',
  carryIn: 'kayaking',
  hunting: 'bow-arrow',
  wildlifeViewing: 'binoculars',
};

export function PlaceHero({ match, origin }: { match: PlaceMatch; origin: OriginState['origin'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place } = match;
  const { icon, color } = placeAppearance[place.type];
  const locality = describeLocality(place);
  const knownAmenities = splitAmenities(place.amenities).known;
  return (
    <View>
      <HeroBackdrop type={place.type} />
      <Column gap={4} style={styles.content}>
        <Row gap={4} style={[styles.typeBadge, { backgroundColor: color }]}>
          <Icon name={icon} size={14} color="white" />
          <Text variant="badge" color="white" style={styles.shrinking}>
            {describePlaceType(place.type)}
          </Text>
        </Row>
        <Text variant="title">{place.name}</Text>
        {locality ? <Text variant="supporting">{locality}</Text> : null}
        {origin ? (
          <Row gap={6}>
            <Icon name="near-me" size={16} color="water" />
            <Text variant="label" color="text" style={styles.shrinking}>
              {describeOriginDistance(match, origin)}
            </Text>
          </Row>
        ) : (
          <Button
            label={t('placeDetail.addOrigin')}
            icon="near-me"
            variant="link"
            size="small"
            onPress={() => navigation.navigate('ChooseTown')}
            style={styles.originLink}
          />
        )}
        {knownAmenities.length > 0 && (
          <Row gap={6} wraps style={styles.amenities}>
            {knownAmenities.map(key => (
              <Badge
                key={key}
                tone="positive"
                icon={amenityIcons[key]}
                label={t(`placeDetail.knownAmenities.${key}`)}
              />
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.gutter,
    paddingBottom: BACKDROP_EDGE_HEIGHT - 4,
  },
  amenities: { marginTop: 6 },
  typeBadge: {
    alignSelf: 'flex-start',
    marginBottom: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.badge,
  },
  shrinking: { flexShrink: 1 },
  originLink: { alignSelf: 'flex-start', marginVertical: -8 },
});
