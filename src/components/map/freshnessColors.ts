import type { Freshness } from '../../../domain/places/placeQuery';
import type { ColorName } from '../../theme';

/** Text colors. A recent stocking takes the color of the ring around its pin. */
export const freshnessColors: Record<Freshness, ColorName> = {
  week: 'caution',
  month: 'caution',
  older: 'supporting',
};
