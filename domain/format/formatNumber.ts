import type { Position } from '../geo/position';

const moneyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** "$26.00" */
export function formatMoney(cents: number): string {
  return moneyFormat.format(cents / 100);
}

/** "1,200" or "5.5": at most one decimal. */
export function formatNumber(value: number): string {
  return decimalFormat.format(value);
}

/** "44.31060, -69.77950": five decimals resolve about one meter. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
