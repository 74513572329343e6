import * as L from 'leaflet';
import type { Geometry } from '../../../domain/geo/geometry';
import type { MapPin, MapState, PinAppearance } from '../../protocol';
import { createKeyedLayers } from '../createKeyedLayers';

/** A smaller shape would be hidden by its pin. */
const MIN_SHAPE_SPAN_PIXELS = 28;
const TAP_WIDTH_PIXELS = 28;

interface Shape {
  pin: MapPin;
  geometry: Geometry;
  /** In map pixels at zoom 0. */
  bounds: L.Bounds;
}

/** The areas and river reaches of pins that have a geometry. */
export function createShapeLayer(
  map: L.Map,
  appearance: PinAppearance,
  onPress: (id: string) => void,
) {
  let indexedPins: MapPin[] = [];
  let shapes: Shape[] = [];

  function projectBounds(bounds: L.LatLngBounds): L.Bounds {
    return L.bounds(map.project(bounds.getNorthWest(), 0), map.project(bounds.getSouthEast(), 0));
  }

  function createShapes(pin: MapPin, geometry: Geometry): Shape[] {
    const degrees = L.geoJSON(geometry).getBounds();
    if (!degrees.isValid()) return [];
    const bounds = projectBounds(degrees);
    return [{ pin, geometry, bounds }];
  }

  const showShapes = createKeyedLayers<Shape & { key: string; isSelected: boolean }>(
    map,
    ({ pin, geometry, isSelected }) => {
      const { color } = appearance[pin.type];
      const styles: L.PathOptions[] = geometry.type.endsWith('Polygon')
        ? [{ color, weight: isSelected ? 3 : 1.5, fillOpacity: isSelected ? 0.3 : 0.18 }]
        : [
            { opacity: 0, weight: TAP_WIDTH_PIXELS },
            { color: 'white', opacity: 0.85, weight: isSelected ? 9 : 6 },
            { color, weight: isSelected ? 5 : 3 },
          ];
      const paths = styles.map(style => L.geoJSON(geometry, { style, bubblingMouseEvents: false }));
      return L.featureGroup(paths).on('click', () => onPress(pin.id));
    },
  );

  return {
    draw({ pins, selectedPinId }: MapState): Promise<void> {
      if (indexedPins !== pins) {
        indexedPins = pins;
        shapes = pins.flatMap(pin => (pin.geometry ? createShapes(pin, pin.geometry) : []));
        void showShapes([]);
      }
      const viewBounds = projectBounds(map.getBounds());
      const minSpan = MIN_SHAPE_SPAN_PIXELS / 2 ** map.getZoom();
      const visibleShapes = shapes.filter(
        ({ bounds }) =>
          bounds.intersects(viewBounds) && bounds.getSize().distanceTo([0, 0]) >= minSpan,
      );
      return showShapes(
        visibleShapes.map(shape => {
          const isSelected = shape.pin.id === selectedPinId;
          return { ...shape, isSelected, key: `${shape.pin.id},${isSelected}` };
        }),
      );
    },
  };
}
