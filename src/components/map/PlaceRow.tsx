import { StyleSheet } from 'react-native';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { useToday } from '../../hooks/useToday';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { describeMatchFacts, describeMatchForScreenReader } from './describeMatch';
import { PlaceBadges } from './PlaceBadges';
import { PlaceDisc } from './PlaceDisc';
import { PlaceOffset } from './PlaceOffset';
import { useOpenPlace } from './useOpenPlace';

/** A card that lets places be compared without opening them. A tap opens Place detail. */
export function PlaceRow({ match }: { match: PlaceMatch }) {
  const today = useToday();
  const openPlace = useOpenPlace();
  const { place } = match;
  return (
    <Card
      accessibilityLabel={describeMatchForScreenReader(match, today)}
      onPress={() => openPlace(place.id)}
    >
      <Row gap={12} align="flex-start">
        <PlaceDisc type={match.layer} />
        <Column gap={0} fills>
          <Text variant="cardTitle">{place.name}</Text>
          {place.town ? <Text variant="caption">{place.town}</Text> : null}
        </Column>
        <PlaceOffset match={match} />
      </Row>
      <Row gap={6} wraps isSpread>
        <Text variant="supporting" color="text" style={styles.facts}>
          {describeMatchFacts(match)}
        </Text>
        <PlaceBadges match={match} today={today} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexShrink: 1 },
});
