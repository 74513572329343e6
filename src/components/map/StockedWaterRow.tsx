import { StyleSheet } from 'react-native';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { useToday } from '../../hooks/useToday';
import { bindUnits, joinFacts } from '../../i18n/describePlace';
import { spacing } from '../../theme';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describeMatch, joinAccessibleName } from './describeMatch';
import { freshnessColors } from './freshnessColors';
import { PlaceDisc } from './PlaceDisc';
import { PlaceOffset } from './PlaceOffset';
import { SpecialLawTag } from './SpecialLawTag';
import { useOpenPlace } from './useOpenPlace';

/** A `PlaceRow` in two lines, for a `RowGroup`. */
export function StockedWaterRow({ match }: { match: PlaceMatch }) {
  const openPlace = useOpenPlace();
  const { id, name } = match.place;
  const { offset, age, specialLaw, spokenDirection } = describeMatch(match, useToday());
  const stocking = joinFacts([match.stocking?.species, age]);
  return (
    <Touchable
      aria-label={joinAccessibleName([name, specialLaw, stocking, offset, spokenDirection])}
      onPress={() => openPlace(id)}
      style={styles.row}
    >
      <PlaceDisc type={match.layer} size={36} />
      <Column fills>
        <Row gap={0} wraps>
          <Text variant="cardTitle" style={styles.name}>
            {name}
          </Text>
          {match.hasSpecialLaw && <SpecialLawTag />}
        </Row>
        <Text variant="caption" color={freshnessColors[match.freshness ?? 'older']}>
          {bindUnits(stocking)}
        </Text>
      </Column>
      <PlaceOffset match={match} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.mapInset,
    paddingVertical: 9,
  },
  name: { flexShrink: 1, marginRight: 6 },
});
