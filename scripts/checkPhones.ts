import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { buildReleaseBundle, type PhonePlatform } from './phones/buildReleaseBundle';
import { findBundleProblems } from './phones/findBundleProblems';
import { findUnlinkedPackages } from './phones/findUnlinkedPackages';
import { runReactNative } from './phones/runReactNative';

const OUTPUT_DIRECTORY = 'out/phones';
const API_URL = process.env.API_URL || 'https://api.pinewater.example';

function checkPlatform(platform: PhonePlatform): void {
  console.log(`${platform}: bundling`);
  const bundle = buildReleaseBundle(platform, API_URL, OUTPUT_DIRECTORY);
  const megabytes = (bundle.bytecodeBytes / 1e6).toFixed(2);
  console.log(`${platform}: ${bundle.modulePaths.length} modules, ${megabytes} MB of bytecode`);

  const problems = [
    ...findBundleProblems(bundle, API_URL).map(problem => `the bundle ${problem}`),
    ...findUnlinkedPackages(platform, bundle.modulePaths).map(name => `${name} is not autolinked`),
  ];
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

assert.throws(
  () => buildReleaseBundle('ios', 'http://api.pinewater.example', OUTPUT_DIRECTORY),
  /API_URL must be an https URL/,
);
console.log('A release bundle without an https API_URL fails to build');

checkPlatform('ios');
checkPlatform('android');

runReactNative(['codegen', '--platform=all', `--outputPath=${OUTPUT_DIRECTORY}/codegen`]);
console.log('Codegen succeeded');
