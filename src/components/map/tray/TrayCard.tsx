import { StyleSheet } from 'react-native';
import type { PlaceMatch } from '../../../../domain/places/placeQuery';
import { useToday } from '../../../hooks/useToday';
import { describeOffset } from '../../../i18n/describePlace';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';
import { describeMatchFacts, describeMatchForScreenReader } from '../describeMatch';
import { PlaceBadges } from '../PlaceBadges';
import { PlaceDisc } from '../PlaceDisc';
import { useOpenPlace } from '../useOpenPlace';

/** The list shows the same facts at the full font size. */
const MAX_FONT_SCALE = 1.3;
const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

/** A `PlaceRow` in three short lines. */
export function TrayCard({ match, width }: { match: PlaceMatch; width: number }) {
  const today = useToday();
  const openPlace = useOpenPlace();
  const { place } = match;
  return (
    <Card
      accessibilityLabel={describeMatchForScreenReader(match, today)}
      onPress={() => openPlace(place.id)}
      style={[styles.card, { width }]}
    >
      <Row gap={6}>
        <PlaceDisc type={match.layer} size={22} />
        <Text {...lineProps} variant="cardTitle" style={styles.filling}>
          {place.name}
        </Text>
        <Text {...lineProps} variant="label" color="accent">
          {describeOffset(match)}
        </Text>
      </Row>
      <Text {...lineProps} variant="caption" color="text">
        {describeMatchFacts(match)}
      </Text>
      <Row gap={6}>
        <Text {...lineProps} variant="caption" style={styles.filling}>
          {place.town}
        </Text>
        <PlaceBadges match={match} today={today} maxFontSizeMultiplier={MAX_FONT_SCALE} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 10, paddingVertical: 8 },
  filling: { flex: 1 },
});
