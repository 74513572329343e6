import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CompassDirection } from '../../../domain/geo/compassDirection';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { describeDirection, describeDistance } from '../../i18n/describePlace';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { COMPACT_FONT_SCALE } from './compactFontScale';

const directionIcons: Record<CompassDirection, IconName> = {
  N: 'arrow-up',
  NE: 'arrow-top-right',
  E: 'arrow-right',
  SE: 'arrow-bottom-right',
  S: 'arrow-down',
  SW: 'arrow-bottom-left',
  W: 'arrow-left',
  NW: 'arrow-top-left',
};

/** The distance over the compass direction. Draws nothing without an origin. */
export function PlaceOffset({ match: { distanceKm, direction } }: { match: PlaceMatch }) {
  const { t } = useTranslation();
  if (distanceKm === null) return null;
  return (
    <View style={styles.offset}>
      <Text variant="cardTitle" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {direction ? describeDistance(distanceKm) : t('map.distance.here')}
      </Text>
      {direction && (
        <Row gap={2}>
          <Icon name={directionIcons[direction]} size={14} color="hint" />
          <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {describeDirection(direction)}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offset: { alignItems: 'flex-end' },
});
