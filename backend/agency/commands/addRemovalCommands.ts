import type { Command } from 'commander';
import type { DataContext } from '../../context';
import { logPublication, runPublication } from '../../modules/publications/service';
import { cancelCourseByCode } from '../removal/cancelCourseByCode';
import { removePlace } from '../removal/removePlace';
import { joinLines, type CommandEnvironment } from './CommandEnvironment';

interface RemovalCommand {
  name: string;
  description: string;
  /** The kind under which it is logged, and which `list` shows. */
  kind: 'places' | 'courses';
  /** Resolves to a summary of what was removed. */
  removeRecord(context: DataContext, id: string): Promise<string>;
}

const removalCommands: RemovalCommand[] = [
  {
    name: 'remove-place',
    description: 'remove a place, with its stockings and the laws that apply only there',
    kind: 'places',
    removeRecord: removePlace,
  },
  {
    name: 'cancel-course',
    description: 'cancel a course, and email everyone registered or waitlisted',
    kind: 'courses',
    removeRecord: cancelCourseByCode,
  },
];

export function addRemovalCommands(
  program: Command,
  { withContext, writeOutput }: CommandEnvironment,
): void {
  for (const { name, description, kind, removeRecord } of removalCommands) {
    program
      .command(name)
      .description(description)
      .argument('<id>', `as "list ${kind}" shows it`)
      .option('--dry-run', 'print what would change, and change nothing')
      .action(async (id: string, { dryRun }: { dryRun?: boolean }) => {
        const summary = await withContext(context =>
          runPublication(context, { isDryRun: dryRun }, async transactionContext => {
            const result = await removeRecord(transactionContext, id);
            await logPublication(transactionContext, { kind, source: name, summary: result });
            return result;
          }),
        );
        writeOutput(joinLines([`${dryRun ? 'Dry run: this would have' : 'Done:'} ${summary}.`]));
      });
  }
}
