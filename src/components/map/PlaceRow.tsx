import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Freshness, PlaceMatch } from '../../../domain/places/placeQuery';
import { useToday } from '../../hooks/useToday';
import { Badge, type BadgeProps } from '../common/Badge';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { COMPACT_FONT_SCALE } from './compactFontScale';
import { describeMatch, joinAccessibleName } from './describeMatch';
import { PlaceDisc } from './PlaceDisc';
import { PlaceHeading } from './PlaceHeading';
import { SpecialLawTag } from './SpecialLawTag';
import { useOpenPlace } from './useOpenPlace';

const freshnessBadges: Record<Freshness, Omit<BadgeProps, 'label'>> = {
  week: { icon: 'star-four-points', tone: 'caution' },
  month: { icon: 'clock-outline', tone: 'caution' },
  older: { icon: 'history' },
};

/** A card that lets places be compared without opening them. A tap opens Place detail. */
export const PlaceRow = memo(function PlaceRow({ match }: { match: PlaceMatch }) {
  const openPlace = useOpenPlace();
  const { id, name, town } = match.place;
  const { offset, facts, age, specialLaw, spokenDirection } = describeMatch(match, useToday());
  const texts = [name, offset, town, specialLaw, facts, age, spokenDirection];
  return (
    <Card accessibilityLabel={joinAccessibleName(texts)} onPress={() => openPlace(id)}>
      <Row gap={10} align="flex-start">
        <PlaceDisc type={match.layer} />
        <Column fills>
          <PlaceHeading match={match} />
          <Row gap={6} wraps>
            {town ? (
              <Text variant="caption" style={styles.town}>
                {town}
              </Text>
            ) : null}
            {match.hasSpecialLaw && <SpecialLawTag />}
          </Row>
        </Column>
      </Row>
      <Row>
        <Text variant="supporting" color="text" style={styles.facts}>
          {facts}
        </Text>
        {match.freshness && age ? (
          <Badge
            {...freshnessBadges[match.freshness]}
            label={age}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          />
        ) : null}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  town: { flexShrink: 1 },
  facts: { flex: 1 },
});
