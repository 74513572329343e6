import type { DataContext } from '../../context';

export interface CommandEnvironment {
  /** Relative paths resolve from here, and new files are written here. */
  workingDirectory: string;
  withContext<Result>(action: (context: DataContext) => Promise<Result>): Promise<Result>;
  writeOutput(text: string): void;
  /** Errors and progress. */
  writeError(text: string): void;
}

/** Replaces control characters, so that text from a file or a user cannot drive the terminal. */
export function joinLines(lines: string[]): string {
  return lines.map(line => `${line.replace(/\p{Cc}/gu, ' ')}\n`).join('');
}
