/** Thrown by a value parser. `message` completes a sentence that starts with the quoted value. */
export class ValueError extends Error {}

/** Takes a cell's trimmed, non-empty text. */
export type ValueParser<Value> = (text: string) => Value;
