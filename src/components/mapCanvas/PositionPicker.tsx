import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isInsideBoundary } from '../../../domain/geo/boundary';
import { getCircleBox } from '../../../domain/geo/boundingBox';
import type { Position } from '../../../domain/geo/position';
import { stateBoundary } from '../../../region/boundary';
import { useOrigin } from '../../hooks/useOrigin';
import { sizes, spacing } from '../../theme';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { FullScreenModal } from '../common/FullScreenModal';
import { CenterPin } from './CenterPin';
import { MapCanvas, type MapCanvasHandle } from './MapCanvas';
import { PositionSummary } from './PositionSummary';
import { TownSearch } from './TownSearch';
import { ZoomButtons } from './ZoomButtons';

interface PositionPickerProps {
  title: string;
  /** Null, or a position outside the state, opens around the origin with nothing chosen. */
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

/** A full-screen map on which the user pans under a fixed pin, taps a spot or jumps to a town. */
export function PositionPicker({
  title,
  initialPosition,
  onConfirm,
  onClose,
}: PositionPickerProps) {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [position, setPosition] = useState(() =>
    initialPosition && isInsideBoundary(initialPosition, stateBoundary) ? initialPosition : null,
  );
  const [frame] = useState(() => {
    const center = position ?? origin;
    return center && getCircleBox(center, INITIAL_RADIUS_KM);
  });

  function movePin(center: Position, zoom?: number): void {
    setPosition(center);
    mapRef.current?.centerOn(center, zoom);
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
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
            <ZoomButtons onZoom={method => mapRef.current?.[method]()} buttonStyle={styles.large} />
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
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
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
