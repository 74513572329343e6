import { useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { MapInsets } from '../../../map/protocol';
import { MapCanvas } from '../mapCanvas/MapCanvas';
import { convertToPin } from './convertToPin';
import { mapButtonsSize } from './MapButtons';
import { useMapChoices } from './useMapChoices';
import type { MapResults } from './useMapResults';
import { useOpenPlace } from './useOpenPlace';

interface ResultMapProps {
  results: MapResults;
  selectedPlaceId: string | null;
  insets: Partial<MapInsets>;
  /** A covered map stays mounted, so that it returns at once and at the same view. */
  isCovered: boolean;
}

export function ResultMap({ results, selectedPlaceId, insets, isCovered }: ResultMapProps) {
  const { matches, origin, area } = results;
  const { radiusKm } = useMapChoices().choices;
  const openPlace = useOpenPlace();
  const pins = useMemo(() => matches.map(convertToPin), [matches]);
  return (
    // Were it collapsable, each change of `aria-hidden` would reparent the native web view.
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      <MapCanvas
        ref={area.mapRef}
        pins={pins}
        selectedPinId={selectedPlaceId}
        userFix={origin?.source === 'device' ? origin : null}
        ring={area.center && { center: area.center, radiusKm }}
        frame={area.frame}
        insets={insets}
        controlSize={mapButtonsSize}
        onPinPress={openPlace}
        onMapPress={() => Keyboard.dismiss()}
        onViewChange={area.recordViewChange}
      />
    </View>
  );
}
