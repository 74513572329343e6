import { groupBy } from '../collections';
import { toMatchKey } from '../names/matchKey';
import { assignPlaces, type Site } from '../places/assignPlaces';
import { matchPlace } from '../places/matchPlace';
import { PlaceIndex } from '../places/PlaceIndex';
import { selectComparable, type PlaceRecord } from '../places/PlaceRecord';
import { addAliases, applySite, listDistinct } from '../places/updatePlace';
import type { StockingRow } from './parseStockingRows';

export interface UnmatchedWater {
  rows: StockingRow[];
  reason: string;
}

interface MatchedWater {
  rows: StockingRow[];
  place: PlaceRecord;
}

export interface StockingSite extends Site {
  rows: StockingRow[];
}

/** The same name at the same position is one water, whichever of its towns a row gives. */
function groupIntoSites(positionedRows: StockingRow[]): StockingSite[] {
  // The position reader returns one object for each distinct position.
  return [...groupBy(positionedRows, row => row.position)].flatMap(([position, rowsAtPosition]) => {
    if (!position) return [];
    const spellings = [...groupBy(rowsAtPosition, row => row.name).values()];
    return [...groupBy(spellings, ([row]) => toMatchKey(row.name)).values()].map(groups => {
      const rows = groups.flat();
      const towns = listDistinct(rows.map(row => row.town));
      const codes = listDistinct(rows.map(row => row.code));
      const { name, county } = rows.find(row => row.town === towns[0]) ?? groups[0][0];
      return { rows, name, position, towns, codes, county };
    });
  });
}

/** Updates `places` with the waters that the rows add, move or give a code. */
export function matchWaters(
  places: PlaceRecord[],
  stockingRows: StockingRow[],
  isRelocation: (site: StockingSite, place: PlaceRecord) => boolean,
) {
  const matchedWaters: MatchedWater[] = [];
  const unmatchedWaters: UnmatchedWater[] = [];

  const sites = groupIntoSites(stockingRows);
  const assignments = assignPlaces(places, sites, 'stocked_water', isRelocation);
  for (const { site, place, isPrimary } of assignments) {
    addAliases(place, site);
    if (isPrimary) applySite(place, site);
    matchedWaters.push({ rows: site.rows, place });
  }

  const index = new PlaceIndex(selectComparable(places, 'stocked_water'));
  const rowsByReference = groupBy(
    stockingRows.filter(row => !row.position),
    ({ name, town, county, code }) => `${name}\n${town}\n${county}\n${code}`,
  );
  // Every match is made before any code is added, so that the order of rows does not matter.
  const matches = [...rowsByReference.values()].map(rows => ({
    rows,
    match: matchPlace(index, rows[0]),
  }));
  for (const { rows, match } of matches) {
    if (typeof match === 'string') {
      unmatchedWaters.push({ rows, reason: match });
    } else {
      addAliases(match, { codes: listDistinct([rows[0].code]), towns: [] });
      matchedWaters.push({ rows, place: match });
    }
  }

  for (const { place } of matchedWaters) place.type = 'stocked_water';
  return { matchedWaters, unmatchedWaters };
}
