import { knownAmenities } from '../places/place';

export type KnownAmenity = keyof typeof knownAmenities;

const knownAmenitiesByName = new Map(
  Object.entries(knownAmenities).map(([key, name]) => [name.toLowerCase(), key as KnownAmenity]),
);

/** Separates the amenities that say what a launch or an area is for from all the others. */
export function splitAmenities(amenities: readonly string[]) {
  const known = new Set<KnownAmenity>();
  const others = new Set<string>();
  for (const name of amenities) {
    const key = knownAmenitiesByName.get(name.toLowerCase());
    if (key) known.add(key);
    else others.add(name);
  }
  return { known: [...known], others: [...others] };
}
