import { AgencyError } from '../../AgencyError';
import { toMatchKey } from '../names/matchKey';
import { assertColumnCount } from './limits';
import type { SheetRecord } from './Sheet';

export interface Column {
  /** The documented header, then its usual spellings. */
  headers: [string, ...string[]];
  /** Vaguer spellings, which count only when the file has none of `headers`. */
  fallbackHeaders?: string[];
  /**
   * For a column that restricts a record: when it is absent, an unused header that matches stops
   * the import, which would otherwise publish the record without its restriction.
   */
  similarHeaderPattern?: RegExp;
  isRequired?: boolean;
}

export type Columns<Field extends string> = Record<Field, Column>;

export interface ColumnMatcher<Field extends string> {
  field: Field;
  optionName: string;
  expectedHeader: string;
  isRequired: boolean;
  keys: string[];
  fallbackKeys: string[];
  similarHeaderPattern?: RegExp;
}

function listColumns<Field extends string>(columns: Columns<Field>) {
  return Object.entries(columns) as [Field, Column][];
}

/** The field's name in `--column`, such as `valid-from`. */
export function getOptionName(column: Column): string {
  return column.headers[0].toLowerCase().replaceAll(' ', '-');
}

/** Makes each `--column field=Header` that field's only spelling, and no other field's. */
export function applyColumnOverrides<Field extends string>(
  columns: Columns<Field>,
  headersByOptionName: Record<string, string>,
): ColumnMatcher<Field>[] {
  const overrides = new Map<Field, string>();
  for (const [optionName, header] of Object.entries(headersByOptionName)) {
    const match = listColumns(columns).find(([field, column]) =>
      [field, ...column.headers].map(toMatchKey).includes(toMatchKey(optionName)),
    );
    if (!match) {
      const optionNames = Object.values<Column>(columns).map(getOptionName).join(', ');
      throw new AgencyError(`--column knows no field "${optionName}". Use one of: ${optionNames}.`);
    }
    overrides.set(match[0], header);
  }

  const overriddenKeys = [...overrides.values()].map(toMatchKey);
  const toFreeKeys = (headers: string[] = []) =>
    headers.map(toMatchKey).filter(key => !overriddenKeys.includes(key));

  return listColumns(columns).map(([field, column]) => {
    const override = overrides.get(field);
    const isOverridden = override !== undefined;
    return {
      field,
      optionName: getOptionName(column),
      expectedHeader: override || column.headers[0],
      isRequired: Boolean(override || column.isRequired),
      keys: isOverridden ? [toMatchKey(override)].filter(Boolean) : toFreeKeys(column.headers),
      fallbackKeys: isOverridden ? [] : toFreeKeys(column.fallbackHeaders),
      similarHeaderPattern: isOverridden ? undefined : column.similarHeaderPattern,
    };
  });
}

function findIndexes({ keys, fallbackKeys }: ColumnMatcher<string>, headerKeys: string[]) {
  const selectIndexes = (acceptedKeys: string[]) =>
    headerKeys.flatMap((key, index) => (acceptedKeys.includes(key) ? [index] : []));
  const tiers = [keys, ...fallbackKeys.map(key => [key])].map(selectIndexes);
  return tiers.find(indexes => indexes.length > 0) ?? [];
}

export function findPresentColumns<Field extends string>(
  matchers: ColumnMatcher<Field>[],
  headers: string[],
): ColumnMatcher<Field>[] {
  assertColumnCount(headers.length);
  const headerKeys = headers.map(toMatchKey);
  return matchers.filter(matcher => findIndexes(matcher, headerKeys).length > 0);
}

function assertNoSimilarHeader(
  matchers: ColumnMatcher<string>[],
  headers: string[],
  indexesByField: Map<string, number>,
): void {
  const usedIndexes = new Set(indexesByField.values());
  const unusedHeaders = headers.filter((_, index) => !usedIndexes.has(index));
  for (const { field, optionName, similarHeaderPattern } of matchers) {
    const similarHeader = unusedHeaders.find(header => similarHeaderPattern?.test(header));
    if (!similarHeader || indexesByField.has(field)) continue;
    throw new AgencyError(
      `Column "${similarHeader}" could be the ${optionName}. ` +
        `If it is, add --column ${optionName}="${similarHeader}". If not, add --column ${optionName}= to leave it out.`,
    );
  }
}

/** Two columns may match one field only when they agree in every record. */
export function mapColumnIndexes<Field extends string>(
  matchers: ColumnMatcher<Field>[],
  headers: string[],
  records: SheetRecord[],
): Map<Field, number> {
  const headerKeys = headers.map(toMatchKey);
  const indexesByField = new Map<Field, number>();
  for (const matcher of matchers) {
    const [index, ...otherIndexes] = findIndexes(matcher, headerKeys);
    if (index === undefined) continue;
    const conflictingIndex = otherIndexes.find(otherIndex =>
      records.some(({ cells }) => cells[otherIndex] !== cells[index]),
    );
    if (conflictingIndex !== undefined) {
      throw new AgencyError(
        `Columns "${headers[index]}" and "${headers[conflictingIndex]}" could both be the ${matcher.optionName}. ` +
          `Rename one, or choose with --column ${matcher.optionName}="HEADER".`,
      );
    }
    indexesByField.set(matcher.field, index);
  }
  assertNoSimilarHeader(matchers, headers, indexesByField);
  return indexesByField;
}
