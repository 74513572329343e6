import { expect, test } from 'vitest';
import { renderDateTokens } from './renderDateTokens';

test.each([
  ['{{today}}', '2027-12-30'],
  ['{{today+14}}', '2028-01-13'],
  ['{{today-3}}', '2027-12-27'],
  ['{{year}}-01-01,{{year+1}}-12-31', '2027-01-01,2028-12-31'],
  ['{{year-1}}', '2026'],
])('renders %s as %s', (template, expected) => {
  expect(renderDateTokens(template, '2027-12-30')).toBe(expected);
});
