import Flatbush from 'flatbush';
import { getCircleBox, getGeometryBox } from '../geo/boundingBox';
import { getDistanceKm } from '../geo/distance';
import type { Position } from '../geo/position';
import { createNameSearch, type NameSearch } from '../text/createNameSearch';
import { createPlaceMatcher, findNearestPlacePoint } from './createPlaceMatcher';
import type { Place } from './place';
import type { PlaceFilters, PlaceMatch, PlaceQuery, Viewpoint } from './placeQuery';
import { sortMatches } from './sortMatches';

/** The radii that `findNearest` tries in turn before it scans the whole state. */
const NEAREST_SEARCH_RADII_KM = [10, 30, 90];

export type PlaceIndex = ReturnType<typeof createPlaceIndex>;

function getPlaceDistanceKm(origin: Position, place: Place): number {
  return getDistanceKm(origin, findNearestPlacePoint(origin, place));
}

function buildSpatialTree(places: readonly Place[]): Flatbush {
  const tree = new Flatbush(places.length);
  for (const { geometry, lat, lng } of places) {
    const box = geometry && getGeometryBox(geometry);
    if (box) tree.add(box.west, box.south, box.east, box.north);
    else tree.add(lng, lat);
  }
  tree.finish();
  return tree;
}

/** Every place of the state. `lawPlaceIds` are the places that any law section names. */
export function createPlaceIndex(places: readonly Place[], lawPlaceIds: Iterable<string>) {
  const specialLawPlaceIds = new Set(lawPlaceIds);
  const placesById = new Map(places.map(place => [place.id, place]));
  // Flatbush rejects an empty list.
  const tree = places.length > 0 ? buildSpatialTree(places) : null;
  let nameSearch: NameSearch<Place> | undefined;

  /** The places whose bounding box meets that of the circle. */
  function findCandidates(center: Position, radiusKm: number): Place[] {
    const { west, south, east, north } = getCircleBox(center, radiusKm);
    return tree?.search(west, south, east, north).map(index => places[index] as Place) ?? [];
  }

  /** Filters, labels and sorts. A place matches once, however many chosen layers show it. */
  function findPlaces(query: PlaceQuery): PlaceMatch[] {
    const { radiusKm = Infinity } = query;
    const center = radiusKm === Infinity ? null : (query.center ?? query.origin);
    const { findLayer, labelPlace } = createPlaceMatcher(query, specialLawPlaceIds);
    const matches: PlaceMatch[] = [];
    for (const place of center ? findCandidates(center, radiusKm) : places) {
      const layer = findLayer(place);
      if (!layer) continue;
      const match = labelPlace(place, layer);
      const centerDistanceKm =
        center === query.origin ? match.distanceKm : center && getPlaceDistanceKm(center, place);
      if (centerDistanceKm === null || centerDistanceKm <= radiusKm) matches.push(match);
    }
    return sortMatches(matches, query.sortOrder);
  }

  /** The `count` matches nearest to `origin`, however far away they are. */
  function findNearest(query: Viewpoint & PlaceFilters & { origin: Position }, count: number) {
    const findWithin = (radiusKm: number) =>
      findPlaces({ ...query, radiusKm, center: null, sortOrder: 'nearest' }).slice(0, count);
    for (const radiusKm of NEAREST_SEARCH_RADII_KM) {
      const matches = findWithin(radiusKm);
      if (matches.length === count) return matches;
    }
    return findWithin(Infinity);
  }

  function createLabeler(viewpoint: Viewpoint): (place: Place) => PlaceMatch {
    const { labelPlace } = createPlaceMatcher({ ...viewpoint, layers: [] }, specialLawPlaceIds);
    return place => labelPlace(place, place.type);
  }

  /** By name and town, over every layer and distance. Equally good matches come nearest first. */
  function searchPlaces(text: string, viewpoint: Viewpoint, limit: number): PlaceMatch[] {
    nameSearch ??= createNameSearch(places, {
      getNames: place => [place.name],
      getContext: place => place.town ?? '',
    });
    const { origin } = viewpoint;
    const getSortKey = origin ? (place: Place) => getPlaceDistanceKm(origin, place) : undefined;
    return nameSearch(text, { limit, getSortKey }).map(createLabeler(viewpoint));
  }

  return {
    places,
    findPlaces,
    findNearest,
    searchPlaces,
    getPlace: (id: string): Place | undefined => placesById.get(id),
    labelPlace: (place: Place, viewpoint: Viewpoint) => createLabeler(viewpoint)(place),
  };
}
