import { formatNumber } from '../../domain/format/formatNumber';

/** "1 row", "2,251 rows" or "6 species". */
export function formatCount(count: number, noun: string): string {
  const suffix = count === 1 || noun.endsWith('s') ? '' : 's';
  return `${formatNumber(count)} ${noun}${suffix}`;
}
