import { formatNumber } from '../../../../domain/format/formatNumber';
import { ValueError, type ValueParser } from './ValueError';

const MAX_FISH_INCHES = 60;
const MAX_PRICE_DOLLARS = 100_000;

const PLAIN_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const COMMA_GROUPS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_COMMA_PATTERN = /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;
const SPACE_GROUP_PATTERN = /(?<=\d)[\s'’](?=\d{3}(\D|$))/g;
/** 1.200 is twelve hundred in much of the world, and a little over one in the US. */
const AMBIGUOUS_POINT_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

function parseDecimal(text: string): number {
  const digits = text.replace('−', '-').replace(SPACE_GROUP_PATTERN, '');
  if (PLAIN_PATTERN.test(digits)) return Number(digits);
  if (COMMA_GROUPS_PATTERN.test(digits)) return Number(digits.replaceAll(',', ''));
  if (DECIMAL_COMMA_PATTERN.test(digits)) {
    return Number(digits.replaceAll('.', '').replace(',', '.'));
  }
  throw new ValueError('is not a number');
}

/** For counts and prices, which run into thousands and never have three decimals. */
function parseAmount(text: string): number {
  if (AMBIGUOUS_POINT_PATTERN.test(text)) {
    throw new ValueError(`could be ${text.replace('.', '')} or ${Number(text)}; write one of them`);
  }
  return parseDecimal(text);
}

function assertInRange(value: number, min: number, max: number): void {
  if (!(value >= min && value <= max)) {
    throw new ValueError(`is not between ${formatNumber(min)} and ${formatNumber(max)}`);
  }
}

export function createIntegerParser(min: number, max: number): ValueParser<number> {
  return text => {
    const value = parseAmount(text);
    assertInRange(value, min, max);
    if (!Number.isInteger(value)) throw new ValueError('is not a whole number');
    return value;
  };
}

export function parsePriceInCents(text: string): number {
  if (/^free$/i.test(text)) return 0;
  const dollars = parseAmount(text.replace(/US\$|\$|USD/gi, '').trim());
  assertInRange(dollars, 0, MAX_PRICE_DOLLARS);
  const cents = Math.round(dollars * 100);
  if (Math.abs(dollars * 100 - cents) > 1e-6) throw new ValueError('has a fraction of a cent');
  return cents;
}

function parseInches(text: string): number {
  const [, whole, numerator, denominator] = /^(\d+) (\d+)\/(\d+)$/.exec(text) ?? [];
  const inches = whole
    ? Number(whole) + Number(numerator) / Number(denominator)
    : parseDecimal(text);
  assertInRange(inches, 0, MAX_FISH_INCHES);
  return inches;
}

/** A range gives its midpoint. Hatcheries write 0 for fish that were not measured: null. */
export function parseFishSize(text: string): number | null {
  if (/^(\d{4}-\d\d-\d\d|\d+\/\d+\/\d+$|\d+-[a-z]{3}$|[a-z]{3}-\d+$)/i.test(text)) {
    throw new ValueError(
      'is a date; Excel turns a range such as 8-10 into one unless the column is formatted as Text',
    );
  }
  const withoutUnits = text.replace(/inch(es)?|in\b\.?|["”″]|''/gi, '').trim();
  const [low = '', high = low, ...extraBounds] = withoutUnits.split(/(?<=[\d ])(?:[-–—]|to)/i);
  if (extraBounds.length > 0) throw new ValueError('is not a size or a range of sizes in inches');
  const midpoint = (parseInches(low.trim()) + parseInches(high.trim())) / 2;
  return Number(midpoint.toFixed(2)) || null;
}
