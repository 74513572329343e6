import type { ImportKind } from '../../backend/agency/import/ImportJob';
import type { PlaceType } from '../../domain/places/place';

export interface SampleFile {
  kind: ImportKind;
  placeType?: PlaceType;
  /** In `files/`, except the stocking report, which is generated. */
  fileName: string;
}

/** In import order: a file comes after the files whose records it names. */
const sampleFiles: SampleFile[] = [
  { kind: 'stocking', fileName: 'stocking.csv' },
  { kind: 'places', placeType: 'stocked_water', fileName: 'stocked_water.geojson' },
  { kind: 'places', placeType: 'special_law_water', fileName: 'special_law_water.geojson' },
  { kind: 'places', placeType: 'water_access', fileName: 'water_access.csv' },
  { kind: 'places', placeType: 'wma', fileName: 'wma.geojson' },
  { kind: 'places', placeType: 'baitfish_retailer', fileName: 'baitfish_retailer.csv' },
  { kind: 'places', placeType: 'tagging_station', fileName: 'tagging_station.csv' },
  { kind: 'places', placeType: 'game_processor', fileName: 'game_processor.csv' },
  { kind: 'laws', fileName: 'laws.csv' },
  { kind: 'products', fileName: 'products.csv' },
  { kind: 'courses', fileName: 'courses.csv' },
  { kind: 'taxa', fileName: 'taxa.csv' },
  { kind: 'projects', fileName: 'projects.csv' },
  { kind: 'customers', fileName: 'customers.csv' },
];

/** The other kinds whose records the sample's file of each kind changes or names. */
const relatedKinds: Partial<Record<ImportKind, ImportKind[]>> = {
  stocking: ['places'],
  places: ['stocking'],
  laws: ['stocking', 'places'],
  projects: ['taxa'],
};

/** The files whose import neither changes nor depends on records of `protectedKinds`. */
export function listIndependentFiles(protectedKinds: string[]): SampleFile[] {
  return sampleFiles.filter(({ kind }) =>
    [kind, ...(relatedKinds[kind] ?? [])].every(related => !protectedKinds.includes(related)),
  );
}
