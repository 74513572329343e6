import { useCallback, useEffect, useRef, useState } from 'react';
import { getCircleBox, type BoundingBox } from '../../../domain/geo/boundingBox';
import { getDistanceKm } from '../../../domain/geo/distance';
import type { Position } from '../../../domain/geo/position';
import type { MapViewChange } from '../../../map/protocol';
import type { Origin } from '../../services/places/createOriginService';
import type { MapCanvasHandle } from '../mapCanvas/MapCanvas';

/** The share of the radius by which a pan must leave the center to offer a new search. */
const MIN_PAN_RATIO = 0.2;

interface UserView {
  center: Position | null;
  /** Held unchanged, so that a new fix does not pull the map from under the user. */
  frame: BoundingBox | null;
}

/** The circle whose places are listed, around the origin or a panned-to spot, and its camera. */
export function useSearchArea(origin: Origin | null, radiusKm: number) {
  const mapRef = useRef<MapCanvasHandle>(null);
  const [searchedCenter, setSearchedCenter] = useState<Position | null>(null);
  const [userView, setUserView] = useState<UserView | null>(null);
  const center = searchedCenter ?? origin;
  const frame = userView ? userView.frame : center && getCircleBox(center, radiusKm);
  const viewCenter = userView?.center;
  const isNearCenter =
    center && viewCenter && getDistanceKm(center, viewCenter) < radiusKm * MIN_PAN_RATIO;

  const recenter = useCallback(() => {
    setSearchedCenter(null);
    setUserView(null);
    mapRef.current?.refit();
  }, []);

  // Changes with each choice of a town, but not with each fix.
  const originIdentity = origin?.source === 'town' ? origin : origin?.source;
  useEffect(recenter, [recenter, originIdentity]);
  useEffect(() => setUserView(null), [radiusKm, searchedCenter]);

  return {
    mapRef,
    center,
    frame,
    isAroundOrigin: searchedCenter === null,
    /** Where "Search this area" would search, or null while it is not on offer. */
    pannedCenter: isNearCenter ? null : (viewCenter ?? null),
    recenter,
    searchAround: ({ lat, lng }: Position) => setSearchedCenter({ lat, lng }),

    changeZoom(method: 'zoomIn' | 'zoomOut'): void {
      setUserView(view => view ?? { center, frame });
      mapRef.current?.[method]();
    },

    recordViewChange(view: MapViewChange): void {
      if (view.isUserMove) setUserView({ center: view.center, frame });
    },
  };
}
