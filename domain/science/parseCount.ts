const COUNT_PATTERN = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

/** A whole number from typed text such as "1,200", or NaN. */
export function parseCount(text: string): number {
  const trimmedText = text.trim();
  return COUNT_PATTERN.test(trimmedText) ? Number(trimmedText.replace(/\D/g, '')) : NaN;
}
