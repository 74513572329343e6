import polylabel from 'polylabel';
import { RADIANS_PER_DEGREE } from '../../domain/geo/distance';
import type { Path } from '../../domain/geo/geometry';
import { labelKinds, MAX_ZOOM, type LabelKind, type LabelProperties } from '../tileFormat';
import {
  findVertexAlong,
  getAreaSquareMeters,
  getLengthMeters,
  getOffsetMeters,
  getZoomForSpan,
  type Vertex,
} from './planarGeometry';
import type { LayerFeature, Layers } from './readLayers';

type Label = LabelProperties & { position: Vertex };

const POLYLABEL_PRECISION_DEGREES = 0.001;
/** A line offers a label position about this often. The page shows few of them. */
const LINE_LABEL_INTERVAL_PIXELS = 90;
const RIVER_MIN_ZOOM = 9;
const SUMMIT_MIN_ZOOM = 11;
const shieldMinZooms = { interstate: 6, us: 7.5, state: 9 };
const townClasses = [
  { kind: 'city', minPopulation: 15_000, minZoom: 5 },
  { kind: 'town', minPopulation: 4000, minZoom: 5.5 },
  { kind: 'village', minPopulation: 1000, minZoom: 7.5 },
  { kind: 'village', minPopulation: 0, minZoom: 8.25 },
] as const;

/** Some sources fill the name with a placeholder, such as "unnamed pond". */
function filterNamed<Part>(features: LayerFeature<Part>[]) {
  return features.flatMap(({ name, ...feature }) =>
    name && !/^(unnamed|unknown)\b/i.test(name) ? [{ ...feature, name }] : [],
  );
}

function createPointLabels(parts: Vertex[], properties: LabelProperties): Label[] {
  return parts.map(position => ({ ...properties, position }));
}

function createTownLabels(towns: Layers['towns']): Label[] {
  return filterNamed(towns).flatMap(({ name, parts, ...town }) => {
    const population = town.population ?? 0;
    const { kind, minZoom } =
      townClasses.find(({ minPopulation }) => population >= minPopulation) ?? townClasses[3];
    // The fraction gives the larger of two towns in a class precedence.
    return createPointLabels(parts, { kind, text: name, minZoom: minZoom - population / 1e6 });
  });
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
    ...createAreaLabels(layers['public-land'], 'park', 50),
    ...createAreaLabels(layers.counties, 'county', 110),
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
