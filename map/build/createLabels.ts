import polylabel from 'polylabel';
import { RADIANS_PER_DEGREE } from '../../domain/geo/distance';
import type { Path } from '../../domain/geo/geometry';
import { labelKinds, MAX_ZOOM, type LabelKind, type LabelProperties } from '../tileFormat';
import {
  findVertexAlong,
  getAreaSquareMeters,
  getDiscRadiusMeters,
  getLengthMeters,
  getOffsetMeters,
  getZoomForSpan,
  type Vertex,
} from './planarGeometry';
import { rankTown } from './rankTown';
import type { LayerFeature, Layers } from './readLayers';

type Label = LabelProperties & { position: Vertex };

const POLYLABEL_PRECISION_DEGREES = 0.001;
/** A line offers a label position about this often. The page shows few of them. */
const LINE_LABEL_INTERVAL_PIXELS = 90;
const MIN_POND_RADIUS_PIXELS = 5;
const RIVER_MIN_ZOOM = 9;
const SUMMIT_MIN_ZOOM = 11;
const shieldMinZooms = { interstate: 6, us: 7.5, state: 9 };

/** Some sources fill the name with a placeholder, such as "unnamed pond". */
function filterNamed<Part>(features: LayerFeature<Part>[]) {
  return features.flatMap(({ name, ...feature }) =>
    name && !/^(unnamed|unknown)\b/i.test(name) ? [{ ...feature, name }] : [],
  );
}

function createPointLabels(parts: Vertex[], properties: LabelProperties): Label[] {
  return parts.map(position => ({ ...properties, position }));
}

function createTownLabels(layer: Layers['towns']): Label[] {
  const towns = filterNamed(layer).flatMap(({ name, parts, population }) =>
    parts.map(position => ({ name, position, population: population ?? 0 })),
  );
  return towns.map(town => ({
    ...rankTown(town, towns),
    text: town.name,
    position: town.position,
  }));
}

/** Labels each feature's largest polygon, from the zoom at which it spans `minSpanPixels`. */
function createAreaLabels(areas: Layers['lakes'], kind: LabelKind, minSpanPixels: number): Label[] {
  return filterNamed(areas).flatMap(({ name, parts }) => {
    const [rings] = parts.toSorted((a, b) => getAreaSquareMeters(b) - getAreaSquareMeters(a));
    if (!rings) return [];
    const [lng, lat] = polylabel(rings, POLYLABEL_PRECISION_DEGREES);
    const minZoom = getZoomForSpan(Math.sqrt(getAreaSquareMeters(rings)), minSpanPixels, lat);
    return [{ kind, text: name, minZoom, position: [lng, lat] }];
  });
}

function createPondLabels(ponds: Layers['ponds']): Label[] {
  return filterNamed(ponds).flatMap(({ name, acres, parts }) =>
    parts.map(position => {
      const radiusMeters = getDiscRadiusMeters(acres || 1);
      const minZoom = getZoomForSpan(radiusMeters, MIN_POND_RADIUS_PIXELS, position[1]);
      return { kind: 'lake' as const, text: name, minZoom, position };
    }),
  );
}

/** Labels the middle of `path`, then the middle of each half one zoom later, and so on. */
function createLineLabels(path: Path, properties: LabelProperties): Label[] {
  function labelInterval(startMeters: number, lengthMeters: number): Label[] {
    const findVertex = (fraction: number) =>
      findVertexAlong(path, startMeters + lengthMeters * fraction);
    const position = findVertex(0.5);
    const zoom = getZoomForSpan(lengthMeters, LINE_LABEL_INTERVAL_PIXELS, position[1]);
    if (zoom > MAX_ZOOM) return [];
    const label: Label = { ...properties, position, minZoom: Math.max(zoom, properties.minZoom) };
    if (label.kind === 'river') {
      const [east, north] = getOffsetMeters(findVertex(0.3), findVertex(0.7));
      label.angle = Math.round(Math.atan(-north / east) / RADIANS_PER_DEGREE);
    }
    return [
      label,
      ...labelInterval(startMeters, lengthMeters / 2),
      ...labelInterval(startMeters + lengthMeters / 2, lengthMeters / 2),
    ];
  }
  return labelInterval(0, getLengthMeters(path));
}

function createShields(roads: Layers['roads']): Label[] {
  return (['interstate', 'us', 'state'] as const).flatMap(kind =>
    roads.flatMap(({ kind: roadKind, ref, parts }) => {
      // Bypasses and alternates, such as "BYP1", do not fit a shield.
      if (roadKind !== kind || !ref || ref.length > 3) return [];
      const properties = { kind, text: ref, minZoom: shieldMinZooms[kind] };
      return parts.flatMap(path => createLineLabels(path, properties));
    }),
  );
}

/** Every position at which the page may show a label. The page decides which of them fit. */
export function createLabels(layers: Layers): Label[] {
  const labels = [
    ...createTownLabels(layers.towns),
    ...createShields(layers.roads),
    ...createAreaLabels(layers.lakes, 'lake', 16),
    ...createPondLabels(layers.ponds),
    ...createAreaLabels(layers['public-land'], 'park', 50),
    ...createAreaLabels(layers.counties, 'county', 150),
    ...filterNamed(layers.rivers).flatMap(({ name, parts }) =>
      parts.flatMap(path =>
        createLineLabels(path, { kind: 'river', text: name, minZoom: RIVER_MIN_ZOOM }),
      ),
    ),
    ...filterNamed(layers.summits).flatMap(({ name, parts }) =>
      createPointLabels(parts, { kind: 'summit', text: name, minZoom: SUMMIT_MIN_ZOOM }),
    ),
    ...filterNamed(layers.landmarks).flatMap(({ name, parts, minZoom, ...landmark }) => {
      const kind = labelKinds.find(labelKind => labelKind === landmark.kind) ?? 'village';
      return createPointLabels(parts, { kind, text: name, minZoom: minZoom ?? 0 });
    }),
  ];
  return labels.filter(label => label.minZoom <= MAX_ZOOM);
}
