import type { PlaceType } from '../../../domain/places/place';
import { IconDisc } from '../common/IconDisc';
import { placeAppearance } from '../mapCanvas/placeAppearance';

/** A place type as its pin shows it. */
export function PlaceDisc({ type, size }: { type: PlaceType; size?: number }) {
  const { icon, color } = placeAppearance[type];
  return <IconDisc icon={icon} fill={color} size={size} />;
}
