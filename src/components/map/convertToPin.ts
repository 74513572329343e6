import type { PlaceMatch } from '../../../domain/places/placeQuery';
import type { MapPin } from '../../../map/protocol';

export function convertToPin({ place, layer, freshness, hasSpecialLaw }: PlaceMatch): MapPin {
  const { id, name, lat, lng, geometry } = place;
  return { id, type: layer, name, lat, lng, geometry, freshness, hasSpecialLaw };
}
