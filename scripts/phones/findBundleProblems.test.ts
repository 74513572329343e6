import { expect, test } from 'vitest';
import { residentLogin } from '../../dev/sample/testLogins';
import { findBundleProblems } from './findBundleProblems';

const API_URL = 'https://api.agency.example';

function findProblemsWith(overrides) {
  const modulePaths = ['index.js', 'src/App.tsx', 'node_modules/react/index.js'];
  return findBundleProblems(
    { code: API_URL, modulePaths, bytecodeBytes: 1, ...overrides },
    API_URL,
  );
}

test('a clean bundle has no problem', () => {
  expect(findProblemsWith({})).toEqual([]);
});

test.each([
  ['a module from dev/', { modulePaths: ['dev/web/main.tsx'] }, 'dev/web/main.tsx'],
  ['a test login', { code: `${API_URL} ${residentLogin.email}` }, residentLogin.email],
  ['a missing API address', { code: '' }, 'lacks API_URL'],
  ['6 MB of bytecode', { bytecodeBytes: 6_000_000 }, 'the limit is'],
])('%s is a problem', (_name, overrides, expectedText) => {
  expect(findProblemsWith(overrides)).toEqual([expect.stringContaining(expectedText)]);
});
