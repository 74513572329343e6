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
import { PlaceHeading } from './PlaceHeading';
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
      aria-label={joinAccessibleName([name, offset, stocking, specialLaw, spokenDirection])}
      onPress={() => openPlace(id)}
      style={styles.row}
    >
      <PlaceDisc type={match.layer} size={36} />
      <Column fills>
        <PlaceHeading match={match} />
        <Row gap={6} wraps>
          <Text
            variant="caption"
            color={freshnessColors[match.freshness ?? 'older']}
            style={styles.stocking}
          >
            {bindUnits(stocking)}
          </Text>
          {match.hasSpecialLaw && <SpecialLawTag />}
        </Row>
      </Column>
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
  stocking: { flexShrink: 1 },
});
