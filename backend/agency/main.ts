import { runCommand } from './runCommand';
import { withDatabase } from './withDatabase';

// A reader that stops early, such as `head`, is no failure.
process.stdout.on('error', () => {});

process.exitCode = await runCommand(process.argv.slice(2), {
  // npm runs scripts in the package's root, and records where it was started in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  withContext: action => withDatabase(process.env.DATABASE_URL, action),
  writeOutput: text => process.stdout.write(text),
  writeError: text => process.stderr.write(text),
});
