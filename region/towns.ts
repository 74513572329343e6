import type { Town } from '../domain/geo/position';
import townLayer from './layers/towns.json' with { type: 'json' };

export const towns: Town[] = townLayer.features.map(({ properties, geometry }) => {
  const [lng, lat] = geometry.coordinates as [number, number];
  return {
    name: properties.name,
    county: properties.county,
    population: properties.population ?? 0,
    lat,
    lng,
  };
});
