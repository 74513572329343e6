const WEIGHT_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*(?:lbs?\.?|pounds?)?$/i;

/**
 * Pounds from typed text: null when it is empty, NaN when it is no weight. A decimal keypad offers
 * only a comma in many locales.
 */
export function parseWeight(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return Number(WEIGHT_PATTERN.exec(trimmedText)?.[1]?.replace(',', '.'));
}
