import { execFileSync } from 'node:child_process';

/** Runs the React Native CLI and returns its output. Throws on a non-zero exit code. */
export function runReactNative(args: string[], environment: Record<string, string> = {}): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    stdio: 'pipe',
  });
}
