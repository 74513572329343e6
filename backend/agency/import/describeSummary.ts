import { formatNumber } from '../../../domain/format/formatNumber';
import { formatCount } from '../formatCount';
import { groupBy } from './collections';
import type { Change, ImportSummary } from './ImportJob';

const MAX_LISTED_ROW_NUMBERS = 8;

const actionLabels = { added: 'Added', changed: 'Changed', removed: 'Removed' } as const;

function countByNoun(changes: Change[]): string {
  const groups = [...groupBy(changes, change => change.noun)];
  return groups.map(([noun, group]) => formatCount(group.length, noun)).join(', ');
}

export function truncateList(items: string[], maxLength: number): string[] {
  if (items.length <= maxLength) return items;
  return [...items.slice(0, maxLength), `and ${formatNumber(items.length - maxLength)} more`];
}

/** "added 2 waters, 5 stockings; removed 1 stocking" */
export function describeChangeCounts(changes: Change[]): string {
  const groups = [...groupBy(changes, change => change.action)];
  return groups.map(([action, group]) => `${action} ${countByNoun(group)}`).join('; ');
}

/** What the file holds, which is known even when the import then stops. */
export function describeFile(summary: ImportSummary, isVerbose: boolean): string[] {
  const { rowCount, usedHeaders, ignoredHeaders, skippedRows, notes } = summary;
  const lines = [`Read ${formatCount(rowCount, 'row')}. Columns used: ${usedHeaders.join(', ')}.`];
  if (ignoredHeaders.length > 0) lines.push(`Columns left out: ${ignoredHeaders.join(', ')}.`);
  for (const [reason, rowNumbers] of skippedRows) {
    const listed = truncateList(
      rowNumbers.map(String),
      isVerbose ? Infinity : MAX_LISTED_ROW_NUMBERS,
    );
    lines.push(
      `Skipped ${formatCount(rowNumbers.length, 'row')} (${reason}): ${listed.join(', ')}.`,
    );
  }
  return [...lines, ...notes];
}

export function describeChanges(summary: ImportSummary, maxListedPerNoun: number): string[] {
  const actionLines = Object.entries(actionLabels).flatMap(([action, label]) => {
    const changes = summary.changes.filter(change => change.action === action);
    const details = [...groupBy(changes, change => change.noun).values()].flatMap(group =>
      truncateList(
        group.map(change => change.description),
        maxListedPerNoun,
      ),
    );
    return [`${label}: ${countByNoun(changes) || 0}`, ...details.map(detail => `  ${detail}`)];
  });
  return [...actionLines, `Unchanged: ${formatNumber(summary.unchangedCount)}`];
}
