import { join, resolve } from 'node:path';
import { Argument, type Command } from 'commander';
import { getToday } from '../../context';
import { chooseUnusedCsvPath, writeCsvFile } from '../csvFile';
import { exportHarvests } from '../export/exportHarvests';
import { exportObservations } from '../export/exportObservations';
import { exportRosters } from '../export/exportRosters';
import { exportSales } from '../export/exportSales';
import { exportVehicles } from '../export/exportVehicles';
import { formatCount } from '../formatCount';
import { joinLines, type CommandEnvironment } from './CommandEnvironment';
import { assertDateSpan, parseDateOption, type DateSpanOptions } from './dateSpanOptions';

const exporters = {
  harvests: exportHarvests,
  sales: exportSales,
  rosters: exportRosters,
  vehicles: exportVehicles,
  observations: exportObservations,
};

const HELP_FOOTER = `
--from and --to select by the date of the harvest, order, course, registration
expiry or observation. Photos are saved in a folder beside the observations.`;

export function addExportCommand(program: Command, environment: CommandEnvironment): void {
  const { workingDirectory, withContext, writeOutput } = environment;
  program
    .command('export')
    .description(`write a CSV report of ${Object.keys(exporters).join(', ')}`)
    .addArgument(new Argument('<kind>', 'the report').choices(Object.keys(exporters)))
    .option('-o, --output <file>', 'the file to write (default: a new KIND-DATE.csv here)')
    .option('--from <date>', 'the first day, as YYYY-MM-DD', parseDateOption)
    .option('--to <date>', 'the last day, as YYYY-MM-DD', parseDateOption)
    .addHelpText('after', HELP_FOOTER)
    .action((kind: keyof typeof exporters, flags: DateSpanOptions & { output?: string }) => {
      assertDateSpan(flags);
      return withContext(async context => {
        const outputPath = flags.output
          ? resolve(workingDirectory, flags.output)
          : chooseUnusedCsvPath(join(workingDirectory, `${kind}-${getToday(context)}`));
        const {
          headers,
          rows,
          notes = [],
        } = await exporters[kind](context, { dateSpan: flags, outputPath });
        await writeCsvFile(outputPath, [headers, ...rows]);
        writeOutput(
          joinLines([`Wrote ${formatCount(rows.length, 'row')} to ${outputPath}`, ...notes]),
        );
      });
    });
}
