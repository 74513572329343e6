/** What the tile builder writes and the page reads. */

export const MIN_ZOOM = 5;
/** The layers have no local roads or small shorelines to show beyond this zoom. */
export const MAX_ZOOM = 13;

export const DISPLAY_TILE_SIZE = 256;

/** A data tile of zoom `z` covers 512 pixels at display zoom `z + DATA_ZOOM_OFFSET`. */
export const DATA_ZOOM_OFFSET = 1;
export const DATA_TILE_SIZE = 512;
/** Tiles of this zoom hold every vertex, and the page scales them for higher zooms. */
export const MAX_DATA_ZOOM = 10;

/** How far the page paints around a settlement, in pixels of a tile of `MAX_DATA_ZOOM`. */
export const MAX_SETTLEMENT_RADIUS_PIXELS = 128;

/** The global that each tile script calls with its key and its base64 vector tile. */
export const TILE_CALLBACK = 'receiveMapTile';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** Also the script's file name, without `.js`. */
export function getTileKey({ z, x, y }: TileCoordinates): string {
  return `${z}-${x}-${y}`;
}

export type TileLayerName =
  | 'settlements'
  | 'publicLand'
  | 'wetlands'
  | 'countyLines'
  | 'outside'
  | 'rivers'
  | 'ponds'
  | 'lakes'
  | 'sea'
  | 'roads'
  | 'labels';

/** In order of precedence when labels compete for space. */
export const labelKinds = [
  'city',
  'town',
  'interstate',
  'sea',
  'territory',
  'lake',
  'us',
  'village',
  'park',
  'river',
  'summit',
  'state',
  'county',
] as const;

export type LabelKind = (typeof labelKinds)[number];

export type LabelProperties = {
  kind: LabelKind;
  text: string;
  /** Within a kind, a label with a lower `minZoom` takes precedence. */
  minZoom: number;
  /** Degrees clockwise, from -90 to 90. */
  angle?: number;
};
