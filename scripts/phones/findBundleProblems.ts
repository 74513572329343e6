import { defaultSettings } from '../../dev/defaultSettings';
import { TEST_PASSWORD, testLogins } from '../../dev/sample/testLogins';
import type { ReleaseBundle } from './buildReleaseBundle';

const MAX_BYTECODE_BYTES = 6_000_000;

const SHIPPED_MODULE_PATH = /^(index\.js$|app\.json$|(src|domain|region|map|node_modules)\/)/;

const developmentStrings = [
  TEST_PASSWORD,
  ...testLogins.map(login => login.email),
  defaultSettings.PAYMENT_NOTICE_SECRET,
  defaultSettings.LICENSE_SIGNING_KEY,
];

/** One line for each reason why `bundle` must not be released. */
export function findBundleProblems(bundle: ReleaseBundle, apiUrl: string): string[] {
  const { code, modulePaths, bytecodeBytes } = bundle;
  const problems = [
    ...modulePaths.filter(path => !SHIPPED_MODULE_PATH.test(path)).map(path => `includes ${path}`),
    ...developmentStrings.filter(text => code.includes(text)).map(text => `includes "${text}"`),
  ];
  if (!code.includes(apiUrl)) problems.push(`lacks API_URL ${apiUrl}`);
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    problems.push(`has ${bytecodeBytes} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
