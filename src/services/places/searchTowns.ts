import type { Town } from '../../../domain/geo/position';
import { createNameSearch, type NameSearch } from '../../../domain/text/createNameSearch';
import { region } from '../../../region/region';
import { towns } from '../../../region/towns';

let townSearch: NameSearch<Town> | undefined;

/** Searches the bundled towns. Among equally good matches the largest town comes first. */
export function searchTowns(query: string, limit: number): Town[] {
  townSearch ??= createNameSearch(towns, {
    getNames: town => [town.name],
    getContext: () => `${region.name} ${region.postalCode}`,
  });
  return townSearch(query, { limit, getSortKey: town => -town.population });
}
