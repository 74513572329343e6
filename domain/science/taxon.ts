import { z } from 'zod';

export const taxonSchema = z.object({
  id: z.int(),
  scientificName: z.string(),
  commonName: z.string().nullable(),
});

export type Taxon = z.infer<typeof taxonSchema>;

export function getTaxonName(taxon: Taxon): string {
  return taxon.commonName ?? taxon.scientificName;
}
