import * as L from 'leaflet';
import type { MapInsets, MapState } from '../../protocol';
import { labelKinds, type LabelProperties } from '../../tileFormat';
import type { VisibleTile } from '../base/tileView';
import type { Box } from '../box';
import { createElement } from '../createElement';
import { createKeyedLayers } from '../createKeyedLayers';
import type { PinSymbol } from '../pins/createPinLayer';
import { labelStyles } from './labelStyles';
import type { LabelCandidate, Offset } from './listOffsets';
import { measureLabel } from './measureLabel';
import { placeLabels, type PlacedLabel } from './placeLabels';

const PIN_NAME_MIN_ZOOM = 9.25;
const DOT_SIZE_PIXELS = 8;
const LABEL_PANE = 'labels';

interface LabelScene extends Pick<MapState, 'insets' | 'controlSize'> {
  tiles: VisibleTile[];
  symbols: PinSymbol[];
  obstacles: Box[];
}

/** In order of precedence. */
function listTileCandidates(tiles: VisibleTile[], zoom: number): LabelCandidate[] {
  return tiles
    .flatMap(({ data, origin, scale }) =>
      (data.get('labels') ?? []).map(({ props, bbox }) => ({
        ...(props as LabelProperties),
        x: origin.x + bbox.minX * scale,
        y: origin.y + bbox.minY * scale,
      })),
    )
    .filter(({ kind, minZoom }) => zoom >= minZoom && zoom <= (labelStyles[kind].maxZoom ?? zoom))
    .sort(
      (a, b) => labelKinds.indexOf(a.kind) - labelKinds.indexOf(b.kind) || a.minZoom - b.minZoom,
    )
    .map(({ kind, text, angle = 0, x, y }) => ({
      id: [kind, text, x, y].join(),
      styleName: kind,
      text,
      angle,
      anchor: { x, y, width: DOT_SIZE_PIXELS, height: DOT_SIZE_PIXELS },
    }));
}

function listPinCandidates(symbols: PinSymbol[]): LabelCandidate[] {
  return symbols.flatMap(({ item, box }) => {
    if (!('name' in item)) return [];
    const id = [item.name, box.x, box.y, box.width].join();
    return { id, styleName: 'pin', text: item.name, anchor: box, angle: 0 };
  });
}

function createLabelElement({ styleName, lines, width, height, offset, angle }: PlacedLabel) {
  const { font, tracking = 0 } = labelStyles[styleName];
  const element = createElement('label-text', lines.join('\n'));
  Object.assign(element.style, {
    font,
    lineHeight: `${height / lines.length}px`,
    letterSpacing: `${tracking}px`,
    width: `${width}px`,
    left: `${Math.round(offset[0] - width / 2)}px`,
    top: `${Math.round(offset[1] - height / 2)}px`,
    transform: angle ? `rotate(${angle}deg)` : '',
  });
  // Text at the side of its anchor is aligned toward it.
  if (Math.abs(offset[0]) > width / 2) element.style.textAlign = offset[0] > 0 ? 'left' : 'right';
  return element;
}

/** The names of pins and of the base map's features, placed so that nothing overlaps. */
export function createLabelLayer(map: L.Map) {
  let previousOffsets = new Map<string, Offset>();
  map.createPane(LABEL_PANE).setAttribute('aria-hidden', 'true');

  const showLabels = createKeyedLayers<PlacedLabel & { key: string; position: L.LatLng }>(
    map,
    label =>
      L.marker(label.position, {
        icon: L.divIcon({
          html: createLabelElement(label),
          className: `label label-${label.styleName}`,
          iconSize: [0, 0],
        }),
        pane: LABEL_PANE,
        interactive: false,
        keyboard: false,
      }),
  );

  function getViewBox({ top, bottom }: MapInsets): Box {
    const { x, y } = map.project(map.getCenter());
    const size = map.getSize();
    return { x, y: y + (top - bottom) / 2, width: size.x - 4, height: size.y - top - bottom };
  }

  function getControlBoxes({ insets, controlSize }: LabelScene): Box[] {
    if (!controlSize) return [];
    const corner = map.getPixelBounds().getTopRight();
    const x = corner.x - insets.right - controlSize.width / 2;
    return [{ x, y: corner.y + insets.top + controlSize.height / 2, ...controlSize }];
  }

  return {
    draw(scene: LabelScene): Promise<void> {
      const { tiles, symbols, obstacles, insets } = scene;
      const zoom = map.getZoom();
      const tileCandidates = listTileCandidates(tiles, zoom);
      const namedSymbols = zoom >= PIN_NAME_MIN_ZOOM ? symbols : [];
      const candidates = [
        ...listPinCandidates(symbols.filter(symbol => symbol.isSelected)),
        ...tileCandidates.filter(({ styleName }) => styleName === 'city'),
        ...listPinCandidates(namedSymbols.filter(symbol => !symbol.isSelected)),
        ...tileCandidates.filter(({ styleName }) => styleName !== 'city'),
      ];
      const labels = placeLabels(candidates, {
        obstacles: [...obstacles, ...getControlBoxes(scene), ...symbols.map(symbol => symbol.box)],
        view: getViewBox(insets),
        previousOffsets,
        measureLabel,
      });
      previousOffsets = new Map(labels.map(({ id, offset }) => [id, offset]));
      return showLabels(
        labels.map(label => ({
          ...label,
          position: map.unproject([label.anchor.x, label.anchor.y]),
          key: [label.id, label.offset].join(),
        })),
      );
    },
  };
}
