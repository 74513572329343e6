import { randomInt } from 'node:crypto';

/** No vowels, and no characters that look alike when written on a paper tag. */
const ALPHABET = '234679CDFHJKMNPRTWX';
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/**
 * One of 17 billion numbers such as `K7M9-4RXT`. A collision violates the column's unique index,
 * and the outbox retries the resulting 500.
 */
export function generateConfirmation(): string {
  return `${generateGroup()}-${generateGroup()}`;
}
