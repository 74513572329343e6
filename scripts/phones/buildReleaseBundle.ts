import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { runReactNative } from './runReactNative';

export type PhonePlatform = 'ios' | 'android';

export interface ReleaseBundle {
  code: string;
  /** Relative to the repository root, with forward slashes. */
  modulePaths: string[];
  bytecodeBytes: number;
}

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const HERMES_FLAGS = ['-emit-binary', '-O', '-output-source-map', '-w'];

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, [...HERMES_FLAGS, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources
    .filter(source => source !== '__prelude__')
    .map(source => relative('.', source).replaceAll(sep, '/'));
}

/** Bundles and compiles the app with the options that the native release builds use. */
export function buildReleaseBundle(
  platform: PhonePlatform,
  apiUrl: string,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  runReactNative(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${join(outputDirectory, platform)}`,
    ],
    { API_URL: apiUrl },
  );
  return {
    code: readFileSync(bundlePath, 'utf8'),
    modulePaths: readModulePaths(sourceMapPath),
    bytecodeBytes: compileBytecode(bundlePath),
  };
}
