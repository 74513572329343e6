import { StyleSheet } from 'react-native';
import type { PlaceMatch } from '../../../../domain/places/placeQuery';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';
import { COMPACT_FONT_SCALE } from '../compactFontScale';
import { describeMatch, joinAccessibleName } from '../describeMatch';
import { freshnessColors } from '../freshnessColors';
import { PlaceDisc } from '../PlaceDisc';
import { SpecialLawTag } from '../SpecialLawTag';
import { useOpenPlace } from '../useOpenPlace';

/** The list shows the same facts at the full font size. */
const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/** A `PlaceRow` in three short lines. */
export function TrayCard({ match, width }: { match: PlaceMatch; width: number }) {
  const openPlace = useOpenPlace();
  const { id, name, town } = match.place;
  const { offset, facts, age, specialLaw, spokenDirection } = describeMatch(match, useToday());
  const texts = [name, offset, facts, age, town, specialLaw, spokenDirection];
  return (
    <Card
      accessibilityLabel={joinAccessibleName(texts)}
      onPress={() => openPlace(id)}
      style={[styles.card, { width }]}
    >
      <Row gap={6}>
        <PlaceDisc type={match.layer} size={22} />
        <Text {...lineProps} variant="cardTitle" style={styles.filling}>
          {name}
        </Text>
        <Text {...lineProps} variant="label" color="accent">
          {offset}
        </Text>
      </Row>
      <Text {...lineProps} variant="caption" color="text">
        {facts}
      </Text>
      <Row style={styles.lastLine}>
        {age !== null && (
          <Text {...lineProps} variant="badge" color={freshnessColors[match.freshness ?? 'older']}>
            {age}
          </Text>
        )}
        <Text {...lineProps} variant="caption" style={styles.filling}>
          {town}
        </Text>
        {match.hasSpecialLaw && <SpecialLawTag />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 10, paddingTop: 8, paddingBottom: 6 },
  // As high as the tag, so that the tray, and with it the map, keeps its height while cards scroll.
  lastLine: { minHeight: 24 },
  filling: { flex: 1 },
});
