import type { BoundingBox } from '../domain/geo/boundingBox';
import type { Geometry } from '../domain/geo/geometry';
import type { Position } from '../domain/geo/position';
import type { PlaceType } from '../domain/places/place';
import type { Freshness } from '../domain/places/placeQuery';

export interface MapPin extends Position {
  id: string;
  type: PlaceType;
  name: string;
  geometry: Geometry | null;
  freshness: Freshness | null;
  hasSpecialLaw: boolean;
}

/** The space that the app's overlays cover at each edge, in density-independent pixels. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapRing {
  center: Position;
  radiusKm: number;
}

export interface UserFix extends Position {
  accuracyMeters: number;
}

export interface MapView {
  /** The center of the area inside the insets. */
  center: Position;
  zoom: number;
}

export interface MapViewChange extends MapView {
  /** True when a gesture moved the map, and false when the app did. */
  isUserMove: boolean;
}

/** The Material Design icons that the page bundles. */
export type PinIconName =
  'fish' | 'scale-balance' | 'kayaking' | 'pine-tree' | 'hook' | 'tag' | 'food-steak';

export type PinAppearance = Record<PlaceType, { icon: PinIconName; color: string }>;

/** The page has no strings of its own. */
export interface MapText {
  credit: string;
  /** Follows the count in a cluster's accessible name. */
  places: string;
  kilometers: string;
  specialLaw: string;
  freshness: Record<Freshness, string>;
}

export interface MapSettings {
  appearance: PinAppearance;
  /** The ring of a recently stocked water. */
  freshnessColor: string;
  text: MapText;
}

export interface MapState {
  pins: MapPin[];
  selectedPinId: string | null;
  userFix: UserFix | null;
  ring: MapRing | null;
  insets: MapInsets;
  /** The size of the app's buttons in the top right corner inside the insets. Labels avoid them. */
  controlSize: { width: number; height: number } | null;
  isInteractive: boolean;
}

export type CameraMessage =
  /** Null `bounds` fit the whole region. */
  | { type: 'fit'; bounds: BoundingBox | null }
  /** Without `zoom` the current zoom stays. */
  | { type: 'center'; center: Position; zoom?: number };

/** Sent as JSON. The app answers each `ready` with one `initialize`, and sends nothing before it. */
export type AppMessage =
  | { type: 'initialize'; settings: MapSettings; state: MapState; camera: CameraMessage }
  | { type: 'update'; state: Partial<MapState> }
  | { type: 'zoom'; delta: number }
  | CameraMessage;

/** Sent as JSON. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'pinPress'; id: string }
  | { type: 'mapPress'; position: Position }
  | { type: 'viewChange'; view: MapViewChange };
