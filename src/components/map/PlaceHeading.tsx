import { StyleSheet } from 'react-native';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { describeOffset } from '../../i18n/describePlace';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { COMPACT_FONT_SCALE } from './compactFontScale';

/** A row's first line: the name, then the distance and direction if there is an origin. */
export function PlaceHeading({ match }: { match: PlaceMatch }) {
  return (
    <Row align="flex-start">
      <Text variant="cardTitle" style={styles.name}>
        {match.place.name}
      </Text>
      <Text
        variant="label"
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.offset}
      >
        {describeOffset(match)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  offset: { marginTop: 2 },
});
