import { createNameSearch } from '../text/createNameSearch';
import type { Taxon } from './taxon';

const MAX_RESULT_COUNT = 50;

/** A project without `taxonIds` takes every taxon. */
export function selectProjectTaxa(taxa: Taxon[], taxonIds: number[]): Taxon[] {
  if (taxonIds.length === 0) return taxa;
  const idSet = new Set(taxonIds);
  return taxa.filter(({ id }) => idSet.has(id));
}

/** Indexes `taxa` by common and scientific name. An empty query lists them all. */
export function createTaxonSearch(taxa: Taxon[]): (query: string) => Taxon[] {
  const searchNames = createNameSearch(taxa, {
    getNames: ({ commonName, scientificName }) =>
      commonName ? [commonName, scientificName] : [scientificName],
  });
  return query => (query.trim() === '' ? taxa : searchNames(query, { limit: MAX_RESULT_COUNT }));
}
