import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { useOrigin } from '../../hooks/useOrigin';
import { sizes, spacing } from '../../theme';
import { Column } from '../common/Column';
import { IconButton } from '../common/IconButton';
import { convertToPin } from '../map/convertToPin';
import { useOpenPlace } from '../map/useOpenPlace';
import { getPlacesBounds } from '../mapCanvas/mapBounds';
import { ZoomButtons } from '../mapCanvas/ZoomButtons';
import { MapCanvas, type MapCanvasHandle } from '../mapCanvas/MapCanvas';

const BUTTON_GAP = 6;
const buttonsSize = {
  width: spacing.mapInset + sizes.touchTarget,
  height: spacing.mapInset + 3 * sizes.touchTarget + 2 * BUTTON_GAP,
};

interface FramedPlacesMapProps {
  /** What the map shows, for screen readers. */
  name: string;
  /** Memoize it: each new array is sent to the map page. */
  matches: PlaceMatch[];
  /** Frames and marks this one of `matches`, instead of framing them all. */
  selectedPlaceId?: string;
  onSelectedPress?(): void;
}

export function FramedPlacesMap(props: FramedPlacesMapProps) {
  const { name, matches, selectedPlaceId, onSelectedPress } = props;
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const openPlace = useOpenPlace();
  const mapRef = useRef<MapCanvasHandle>(null);
  const pins = useMemo(() => matches.map(convertToPin), [matches]);
  const framedPins = selectedPlaceId ? pins.filter(pin => pin.id === selectedPlaceId) : pins;
  return (
    <Column fills>
      <MapCanvas
        ref={mapRef}
        pins={pins}
        selectedPinId={selectedPlaceId}
        userFix={origin?.source === 'device' ? origin : null}
        frame={getPlacesBounds(framedPins)}
        insets={{ right: sizes.touchTarget }}
        controlSize={buttonsSize}
        accessibilityLabel={t('placeDetail.map.label', { name })}
        onPinPress={id => (id === selectedPlaceId ? onSelectedPress?.() : openPlace(id))}
      />
      <Column gap={BUTTON_GAP} style={styles.buttons}>
        <ZoomButtons onZoom={method => mapRef.current?.[method]()} />
        <IconButton
          icon="image-filter-center-focus"
          color="water"
          label={t('placeDetail.map.recenter')}
          isFloating
          onPress={() => mapRef.current?.refit()}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: spacing.mapInset, right: spacing.mapInset },
});
