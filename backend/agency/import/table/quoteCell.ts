const MAX_QUOTED_LENGTH = 60;

/** A cell's text for a message: on one line, shortened, and with control characters escaped. */
export function quoteCell(text: string): string {
  const isTooLong = text.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isTooLong ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}
