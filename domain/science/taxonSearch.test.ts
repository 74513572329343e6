import { expect, test } from 'vitest';
import { heron, loon, moose } from '../../test/factories/science';
import { createTaxonSearch, selectProjectTaxa } from './taxonSearch';

const sedge = { id: 4, scientificName: 'Carex oronensis', commonName: null };
const taxa = [loon, heron, moose, sedge];

test.each([
  ['LOON', loon],
  ['gavia im', loon],
  ['heron, great', heron],
  ['mooose', moose],
  ['carex', sedge],
])('%j finds its species', (query, expectedTaxon) => {
  expect(createTaxonSearch(taxa)(query)).toEqual([expectedTaxon]);
});

test('an empty query lists every species', () => {
  expect(createTaxonSearch(taxa)(' ')).toEqual(taxa);
});

test('a project covers the taxa that it names', () => {
  expect(selectProjectTaxa(taxa, [moose.id])).toEqual([moose]);
});

test('a project that names no taxa covers all of them', () => {
  expect(selectProjectTaxa(taxa, [])).toEqual(taxa);
});
