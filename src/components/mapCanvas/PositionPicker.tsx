import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isInsideBoundary } from '../../../domain/geo/boundary';
import { getCircleBox } from '../../../domain/geo/boundingBox';
import type { Position } from '../../../domain/geo/position';
import { stateBoundary } from '../../../region/boundary';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, sizes, spacing } from '../../theme';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { CenterPin } from './CenterPin';
import { MapCanvas, type MapCanvasHandle } from './MapCanvas';
import { PositionSummary } from './PositionSummary';
import { TownSearch } from './TownSearch';

interface PositionPickerProps {
  isVisible: boolean;
  title: string;
  /** Null, or a position outside the state, opens on the whole state with nothing chosen. */
  initialPosition: Position | null;
  onConfirm(position: Position): void;
  onClose(): void;
}

const INITIAL_RADIUS_KM = 4;
const TOWN_ZOOM = 11;
const zoomButtonsSize = {
  width: spacing.mapInset + sizes.largeTouchTarget,
  height: 2 * (spacing.mapInset + sizes.largeTouchTarget),
};

function PickerContent({ title, initialPosition, onConfirm, onClose }: PositionPickerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [position, setPosition] = useState(() =>
    initialPosition && isInsideBoundary(initialPosition, stateBoundary) ? initialPosition : null,
  );
  const [frame] = useState(() => position && getCircleBox(position, INITIAL_RADIUS_KM));

  function movePin(center: Position, zoom?: number): void {
    setPosition(center);
    mapRef.current?.centerOn(center, zoom);
  }

  return (
    <View
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <Row style={styles.header}>
        <Text
          variant="heading"
          color="heading"
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.large} />
      </Row>
      <TownSearch onSelect={town => movePin(town, TOWN_ZOOM)}>
        <Column fills>
          <MapCanvas
            ref={mapRef}
            frame={frame}
            controlSize={zoomButtonsSize}
            accessibilityLabel={t('mapCanvas.picker.mapLabel')}
            onMapPress={movePin}
            onViewChange={({ center, isUserMove }) => isUserMove && setPosition(center)}
          />
          <CenterPin />
          <Column gap={8} style={styles.zoomButtons}>
            <IconButton
              icon="plus"
              label={t('mapCanvas.zoomIn')}
              isFloating
              onPress={() => mapRef.current?.zoomIn()}
              style={styles.large}
            />
            <IconButton
              icon="minus"
              label={t('mapCanvas.zoomOut')}
              isFloating
              onPress={() => mapRef.current?.zoomOut()}
              style={styles.large}
            />
          </Column>
        </Column>
        <Column gap={12} style={styles.footer}>
          <PositionSummary position={position} />
          <Button
            label={t('mapCanvas.picker.confirm')}
            icon="check"
            size="large"
            disabled={!position}
            onPress={() => position && onConfirm({ lat: position.lat, lng: position.lng })}
          />
        </Column>
      </TownSearch>
    </View>
  );
}

/** A full-screen map on which the user pans under a fixed pin, taps a spot or jumps to a town. */
export function PositionPicker(props: PositionPickerProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={props.isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <PickerContent {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingLeft: spacing.gutter, paddingRight: 4 },
  title: { flex: 1 },
  large: { width: sizes.largeTouchTarget, height: sizes.largeTouchTarget },
  zoomButtons: { position: 'absolute', top: spacing.mapInset, right: spacing.mapInset },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
  },
});
