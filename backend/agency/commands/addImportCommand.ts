import { resolve } from 'node:path';
import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import { formatNumber } from '../../../domain/format/formatNumber';
import { placeTypes, type PlaceType } from '../../../domain/places/place';
import { AgencyError } from '../AgencyError';
import { describeChanges, describeFile, truncateList } from '../import/describeSummary';
import { importers } from '../import/importers';
import { ImportError, importFile } from '../import/importFile';
import {
  importKinds,
  type ImportKind,
  type ImportOptions,
  type ImportSummary,
} from '../import/ImportJob';
import { getOptionName } from '../import/table/columns';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../import/table/limits';
import { dateOrders } from '../import/values/parseDate';
import { joinLines, type CommandEnvironment } from './CommandEnvironment';
import { assertDateSpan, parseDateOption, type DateSpanOptions } from './dateSpanOptions';

const MAX_LISTED_ERRORS = 50;
const MAX_LISTED_CHANGES = { published: 5, dryRun: 25 };

interface ImportFlags extends DateSpanOptions, Pick<ImportOptions, 'dateOrder'> {
  type?: PlaceType;
  dryRun?: boolean;
  replace?: boolean;
  add?: boolean;
  skipUnmatched?: boolean;
  column?: Record<string, string>;
  sheet?: string;
  verbose?: boolean;
}

function collectColumn(text: string, headersByField: Record<string, string> = {}) {
  const [, field, header = ''] = /^([^=]+)=(.*)$/.exec(text) ?? [];
  if (!field) throw new InvalidArgumentError('Write it as field=Header, such as count="No. Fish".');
  return { ...headersByField, [field]: header };
}

function describeFields(): string {
  const kindLines = importKinds.map(kind => {
    const fields = Object.values(importers[kind].columns).map(
      column => getOptionName(column) + (column.isRequired ? '*' : ''),
    );
    const wrappedLines = fields.join(' ').match(/\S.{0,64}(?= |$)/g) ?? [];
    return `  ${kind.padEnd(11)}${wrappedLines.join(`\n${' '.repeat(13)}`)}`;
  });
  const limits = `A file may have up to ${MAX_FILE_MEGABYTES} MB and ${formatNumber(MAX_ROW_COUNT)} rows.`;
  return ['', 'Fields (* required). No other column is published:', ...kindLines, '', limits].join(
    '\n',
  );
}

function assertFlagsApply(kind: ImportKind, flags: ImportFlags): void {
  if (kind !== 'places' && flags.type) throw new AgencyError('--type is for places only.');
  if (kind !== 'stocking' && (flags.skipUnmatched || flags.from || flags.to)) {
    throw new AgencyError('--skip-unmatched, --from and --to are for stocking only.');
  }
  if (kind === 'customers' && flags.replace) {
    throw new AgencyError('--replace is not for customers: their records hold their licenses.');
  }
  assertDateSpan(flags);
}

function describeResult(
  summary: ImportSummary,
  { dryRun, verbose = false }: ImportFlags,
): string[] {
  const maxListed = verbose ? Infinity : MAX_LISTED_CHANGES[dryRun ? 'dryRun' : 'published'];
  const outcome = summary.changes.length > 0 ? 'Published.' : 'Nothing changed.';
  return [
    ...describeFile(summary, verbose),
    ...describeChanges(summary, maxListed),
    dryRun ? 'Dry run: nothing was published.' : outcome,
  ];
}

async function runImport(
  environment: CommandEnvironment,
  kind: ImportKind,
  file: string,
  flags: ImportFlags,
) {
  const { workingDirectory, withContext, writeOutput, writeError } = environment;
  assertFlagsApply(kind, flags);
  const options: ImportOptions = {
    kind,
    filePath: resolve(workingDirectory, file),
    placeType: flags.type,
    mode: (['replace', 'add'] as const).find(mode => flags[mode]),
    isDryRun: flags.dryRun,
    columnHeaders: flags.column,
    sheetName: flags.sheet,
    dateOrder: flags.dateOrder,
    dateSpan: { from: flags.from, to: flags.to },
    unmatchedDirectory: flags.skipUnmatched ? workingDirectory : undefined,
    onProgress: message => writeError(joinLines([message])),
  };
  try {
    const summary = await withContext(context => importFile(context, options));
    writeOutput(joinLines(describeResult(summary, flags)));
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    writeOutput(joinLines(describeFile(error.summary, flags.verbose ?? false)));
    const details = truncateList(error.details, flags.verbose ? Infinity : MAX_LISTED_ERRORS);
    throw new AgencyError(`Nothing was published. ${error.message}`, details);
  }
}

export function addImportCommand(program: Command, environment: CommandEnvironment): void {
  program
    .command('import')
    .summary(`publish a file of ${importKinds.join(', ')}`)
    .description('Publish a file: all of it, or none of it if any row is wrong.')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(importKinds))
    .argument('<file>', 'CSV or XLSX; for places also GeoJSON or a shapefile (.shp)')
    .option('--dry-run', 'print what would change, and publish nothing')
    .option('--replace', 'also withdraw what is published but not in the file')
    .addOption(
      new Option(
        '--add',
        "keep published stockings that the file lacks (another hatchery's file)",
      ).conflicts('replace'),
    )
    .addOption(new Option('--type <type>', 'places: their type').choices(placeTypes))
    .option(
      '--skip-unmatched',
      'stocking: write rows that match no water to a file, and publish the rest',
    )
    .option(
      '--from <date>',
      'stocking: the file covers dates from here, if earlier than its first row',
      parseDateOption,
    )
    .option(
      '--to <date>',
      'stocking: the file covers dates up to here, if later than its last row',
      parseDateOption,
    )
    .option(
      '--column <field=Header>',
      'name the column of a field, or leave one out with field= (repeatable)',
      collectColumn,
    )
    .option('--sheet <name>', 'the sheet to read, when a workbook has several')
    .addOption(
      new Option('--date-order <order>', 'whether 4/5/27 has the month or the day first').choices(
        dateOrders,
      ),
    )
    .option('--verbose', 'list every change, skipped row and error')
    .addHelpText('after', describeFields)
    .action((kind: ImportKind, file: string, flags: ImportFlags) =>
      runImport(environment, kind, file, flags),
    );
}
