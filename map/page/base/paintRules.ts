import {
  CircleSymbolizer,
  createPattern,
  exp,
  LineSymbolizer,
  PolygonSymbolizer,
  type PaintRule,
} from 'protomaps-leaflet';
import { MAX_ZOOM, type TileLayerName } from '../../tileFormat';
import { palette } from '../palette';
import { createWaterSymbolizer } from './createWaterSymbolizer';

type Rule = PaintRule & { dataLayer: TileLayerName };
type Width = (zoom: number) => number;

const STATE_VIEW_ZOOM = 6;
const HAIRLINE_WIDTH = 0.7;

/** A width in pixels that grows from the view of the whole state to the highest zoom. */
function scaleWidth(stateViewWidth: number, maxZoomWidth: number): Width {
  return exp(1.25, [
    [STATE_VIEW_ZOOM, stateViewWidth],
    [MAX_ZOOM, maxZoomWidth],
  ]);
}

interface LineStyle {
  color: string;
  width: Width;
  /** Selects features by their `kind` property. */
  kind?: string;
  dash?: number[];
  minzoom?: number;
}

function createLineRule(dataLayer: TileLayerName, { kind, minzoom, ...style }: LineStyle): Rule {
  return {
    dataLayer,
    minzoom,
    filter: kind ? (_zoom, { props }) => props.kind === kind : undefined,
    symbolizer: new LineSymbolizer({ ...style, lineCap: 'round', lineJoin: 'bevel' }),
  };
}

const roadStyles = {
  local: {
    color: palette.road,
    casing: palette.roadCasing,
    width: scaleWidth(0.1, 2.6),
    casedMinZoom: 11,
  },
  state: {
    color: palette.road,
    casing: palette.roadCasing,
    width: scaleWidth(0.4, 4),
    casedMinZoom: 10,
  },
  us: {
    color: palette.highway,
    casing: palette.highwayCasing,
    width: scaleWidth(0.6, 5),
    casedMinZoom: 8,
  },
  interstate: {
    color: palette.interstate,
    casing: palette.interstateCasing,
    width: scaleWidth(1.2, 6),
    casedMinZoom: 0,
  },
};
const getCasingWidth = scaleWidth(0.8, 2.2);

/** All casings come before all fills, so that roads join at junctions. */
function createRoadRules(kinds: (keyof typeof roadStyles)[]): Rule[] {
  const styles = kinds.map(kind => ({ kind, ...roadStyles[kind] }));
  return [
    ...styles.map(({ kind, casing, width, casedMinZoom }) =>
      createLineRule('roads', {
        kind,
        color: casing,
        width: zoom => (zoom < casedMinZoom ? HAIRLINE_WIDTH : width(zoom) + getCasingWidth(zoom)),
      }),
    ),
    ...styles.map(({ kind, color, width, casedMinZoom }) =>
      createLineRule('roads', { kind, color, width, minzoom: casedMinZoom }),
    ),
  ];
}

const marshPattern = createPattern(16, 16, (_canvas, context) => {
  context.fillStyle = palette.wetlandSymbol;
  context.fillRect(1, 3, 5, 1);
  context.fillRect(9, 11, 5, 1);
});

/** In painting order. The sea covers the offshore part of the state's border. */
export const paintRules: Rule[] = [
  {
    dataLayer: 'publicLand',
    symbolizer: new PolygonSymbolizer({
      fill: palette.publicLand,
      stroke: palette.publicLandEdge,
      width: scaleWidth(0.2, 1),
      opacity: 0.8,
    }),
  },
  { dataLayer: 'wetlands', symbolizer: new PolygonSymbolizer({ fill: palette.wetland }) },
  {
    dataLayer: 'wetlands',
    minzoom: 10,
    symbolizer: new PolygonSymbolizer({ pattern: marshPattern }),
  },
  createLineRule('countyLines', {
    color: palette.countyLine,
    width: scaleWidth(0.6, 1.3),
    dash: [6, 3, 1, 3],
  }),
  { dataLayer: 'outside', symbolizer: new PolygonSymbolizer({ fill: palette.outside }) },
  createLineRule('outside', { color: palette.borderBand, width: scaleWidth(3, 9) }),
  createLineRule('rivers', { kind: 'stream', color: palette.river, width: scaleWidth(0.2, 1.8) }),
  createLineRule('rivers', {
    kind: 'river',
    color: palette.shoreline,
    width: scaleWidth(0.5, 6.5),
  }),
  createLineRule('rivers', {
    kind: 'river',
    color: palette.water,
    width: scaleWidth(0, 4.5),
    minzoom: 9,
  }),
  {
    dataLayer: 'ponds',
    symbolizer: new CircleSymbolizer({
      radius: (zoom, feature) => 2 ** (zoom - Number(feature?.props.unitRadiusZoom)),
      fill: palette.shallows,
      stroke: palette.shoreline,
      width: 1,
    }),
  },
  { dataLayer: 'lakes', symbolizer: createWaterSymbolizer(10) },
  createLineRule('outside', { color: palette.border, width: scaleWidth(0.9, 1.5) }),
  { dataLayer: 'sea', symbolizer: createWaterSymbolizer(11) },
  createLineRule('roads', {
    kind: 'ferry',
    color: palette.shoreline,
    width: scaleWidth(0.8, 1.5),
    dash: [4, 5],
  }),
  ...createRoadRules(['local', 'state', 'us', 'interstate']),
];
