import type { StockingHistory } from '../../../../domain/placeDetail/buildStockingHistory';
import type { ColorName } from '../../../theme';

const palette: ColorName[] = ['water', 'caution', 'positive', 'negative', 'text', 'outline'];

export function getSpeciesColor(history: StockingHistory, species: string): ColorName {
  return palette[history.species.indexOf(species)] ?? 'hint';
}
