import type { PlaceType } from '../../domain/places/place';

/** Every text color has a contrast of 4.5:1 or more on `page`, `card`, `raised` and `deepGreen`. */
export const colors = {
  page: '#1A1E16',
  card: '#2A2F22',
  raised: '#343A2C',
  deepGreen: '#1E3A2B',
  action: '#4A6741',
  destructive: '#9B2F27',
  brown: '#6F5638',
  divider: '#3D3428',
  outline: '#A38562',
  offline: '#D4913D',
  glass: 'rgba(26, 30, 22, 0.92)',
  scrim: 'rgba(8, 10, 6, 0.7)',
  white: '#FFFFFF',
  black: '#000000',

  text: '#E8DFD0',
  heading: '#C4A882',
  supporting: '#C9BEB0',
  hint: '#B0A79A',
  accent: '#D4B896',
  positive: '#9DB88A',
  caution: '#E0A356',
  negative: '#EC9490',
  water: '#7CC0EE',
} as const;

export type ColorName = keyof typeof colors;

/** The colors that signal a status. */
export type Tone = 'positive' | 'caution' | 'negative' | 'water' | 'hint';

export const placeColors: Record<PlaceType, string> = {
  stocked_water: '#0277BD',
  special_law_water: '#B71C1C',
  water_access: '#00695C',
  wma: '#2E7D32',
  baitfish_retailer: '#6A1B9A',
  tagging_station: '#BF360C',
  game_processor: '#4E342E',
};

/** `hexColor` is `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
