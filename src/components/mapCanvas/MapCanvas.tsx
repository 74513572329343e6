import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Position } from '../../../domain/geo/position';
import type { BoundingBox } from '../../../domain/geo/boundingBox';
import type { MapInsets, MapPin, MapState, MapViewChange } from '../../../map/protocol';
import type { MapHostHandle } from '../../device/Device';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme';
import { createMapChannel } from './createMapChannel';
import { createMapSettings } from './createMapSettings';
import { MapFailure } from './MapFailure';
import { useHostRecovery } from './useHostRecovery';

export interface MapCanvasHandle {
  zoomIn(): void;
  zoomOut(): void;
  /** Returns to `frame`. */
  refit(): void;
  /** Without `zoom` the current zoom stays. */
  centerOn(center: Position, zoom?: number): void;
}

/** Memoize `pins`: each new array is sent to the page. Other props are compared by value. */
interface MapCanvasProps extends Partial<Omit<MapState, 'insets'>> {
  ref?: Ref<MapCanvasHandle>;
  /** Fitted inside `insets` whenever it changes. Null fits the whole state. */
  frame?: BoundingBox | null;
  insets?: Partial<MapInsets>;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  onPinPress?(id: string): void;
  onMapPress?(position: Position): void;
  onViewChange?(view: MapViewChange): void;
}

const NO_PINS: MapPin[] = [];

/** The packaged map. It fills its parent. */
export function MapCanvas({
  ref,
  pins = NO_PINS,
  selectedPinId = null,
  userFix = null,
  ring = null,
  frame = null,
  insets: partialInsets,
  controlSize = null,
  isInteractive = true,
  accessibilityLabel,
  style,
  onPinPress,
  onMapPress,
  onViewChange,
}: MapCanvasProps) {
  const { t } = useTranslation();
  const { MapHost } = useServices().device;
  const hostRef = useRef<MapHostHandle>(null);
  const { hostKey, hasFailed, recordCrash, restartHost } = useHostRecovery();
  const bounds = useShallow((value: BoundingBox | null) => value)(frame);
  const insets = { top: 0, right: 0, bottom: 0, left: 0, ...partialInsets };
  const state = { pins, selectedPinId, userFix, ring, insets, controlSize, isInteractive };
  const [channel] = useState(() =>
    createMapChannel({
      settings: createMapSettings(),
      initialState: state,
      postMessage: message => hostRef.current?.postMessage(message),
    }),
  );

  useEffect(() => channel.setState(state));
  useEffect(() => channel.moveCamera({ type: 'fit', bounds }), [channel, bounds]);

  useImperativeHandle(ref, () => ({
    zoomIn: () => channel.changeZoom(1),
    zoomOut: () => channel.changeZoom(-1),
    refit: () => channel.moveCamera({ type: 'fit', bounds }),
    centerOn: (center, zoom) => channel.moveCamera({ type: 'center', center, zoom }),
  }));

  function handleMessage(json: string): void {
    const message = channel.receiveMessage(json);
    if (message.type === 'pinPress') onPinPress?.(message.id);
    if (message.type === 'mapPress') onMapPress?.(message.position);
    if (message.type === 'viewChange') onViewChange?.(message.view);
  }

  function handleCrash(): void {
    channel.disconnectPage();
    recordCrash();
  }

  return (
    <View style={[styles.container, style]}>
      {hasFailed ? (
        <MapFailure insets={insets} onRetry={restartHost} />
      ) : (
        <View style={[styles.host, !isInteractive && styles.inert]}>
          <MapHost
            key={hostKey}
            ref={hostRef}
            accessibilityLabel={accessibilityLabel ?? t('mapCanvas.label')}
            onMessage={handleMessage}
            onCrash={handleCrash}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  host: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
