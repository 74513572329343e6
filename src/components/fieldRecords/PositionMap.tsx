import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCircleBox } from '../../../domain/geo/boundingBox';
import type { Position } from '../../../domain/geo/position';
import { radii } from '../../theme';
import { CenterPin } from '../mapCanvas/CenterPin';
import { MapCanvas } from '../mapCanvas/MapCanvas';

const RADIUS_KM = 3;

/** A still map with a pin on a record's position. */
export function PositionMap({ position }: { position: Position }) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <MapCanvas
        frame={getCircleBox(position, RADIUS_KM)}
        isInteractive={false}
        accessibilityLabel={t('outbox.position.mapLabel')}
      />
      <CenterPin />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 170, borderRadius: radii.card, overflow: 'hidden' },
});
