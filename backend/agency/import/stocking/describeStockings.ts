import { formatNumber } from '../../../../domain/format/formatNumber';
import { formatCount } from '../../formatCount';
import type { Change } from '../ImportJob';
import { describePlace, type PlaceRecord } from '../places/PlaceRecord';
import type { NewStocking, StockingDifference } from './compareStockings';

export function describeTotals(stockings: Pick<NewStocking, 'count' | 'species'>[]): string {
  const fishCount = stockings.reduce((sum, { count }) => sum + count, 0);
  const speciesCount = new Set(stockings.map(({ species }) => species)).size;
  return `${formatCount(stockings.length, 'stocking')}, ${formatNumber(fishCount)} fish, ${speciesCount} species`;
}

export function listChanges(difference: StockingDifference, places: PlaceRecord[]): Change[] {
  const labelsById = new Map(places.map(place => [place.id, describePlace(place)]));
  const describeFish = ({ count, species, sizeInches }: NewStocking) =>
    `${count} ${species}${sizeInches ? `, ${sizeInches} in` : ''}`;
  const toChange = (action: Change['action'], stocking: NewStocking, suffix = ''): Change => ({
    action,
    noun: 'stocking',
    description: `${stocking.date} ${labelsById.get(stocking.placeId)}: ${describeFish(stocking)}${suffix}`,
  });
  return [
    ...difference.added.map(stocking => toChange('added', stocking)),
    ...difference.changed.map(({ stored, stocking }) =>
      toChange('changed', stored, ` (the file has ${describeFish(stocking)})`),
    ),
    ...difference.removed.map(stocking => toChange('removed', stocking)),
  ];
}
