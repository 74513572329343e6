import { Command, CommanderError } from 'commander';
import { AgencyError } from './AgencyError';
import { addExportCommand } from './commands/addExportCommand';
import { addImportCommand } from './commands/addImportCommand';
import { addLicenseCommands } from './commands/addLicenseCommands';
import { addListCommands } from './commands/addListCommands';
import { addRemovalCommands } from './commands/addRemovalCommands';
import { joinLines, type CommandEnvironment } from './commands/CommandEnvironment';
import { describeFailure } from './describeFailure';

const HELP_FOOTER = `
DATABASE_URL names the database. Examples:
  npm run agency -- import stocking report.xlsx --dry-run
  npm run agency -- import places launches.shp --type water_access
  npm run agency -- export sales --from 2027-04-01 --to 2027-04-30
  npm run agency -- help import`;

/** Resolves to the exit code. */
export async function runCommand(args: string[], environment: CommandEnvironment): Promise<number> {
  const program = new Command('agency')
    .description("Pinewater's back office: publish the agency's files and take its reports.")
    .configureOutput({ writeOut: environment.writeOutput, writeErr: environment.writeError })
    .addHelpText('after', HELP_FOOTER)
    .exitOverride();
  addImportCommand(program, environment);
  addExportCommand(program, environment);
  addListCommands(program, environment);
  addRemovalCommands(program, environment);
  addLicenseCommands(program, environment);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const details = error instanceof AgencyError ? error.details : [];
    environment.writeError(
      joinLines([`error: ${describeFailure(error)}`, ...details.map(detail => `  ${detail}`)]),
    );
    return 1;
  }
}
