import { expect, test } from 'vitest';
import { matchOptions } from './match-options';

const COUNTRIES = [
  { value: 'AU', label: 'Australia' },
  { value: 'CI', label: 'Côte d’Ivoire' },
  { value: 'GQ', label: 'Equatorial Guinea' },
  { value: 'GN', label: 'Guinea' },
  { value: 'GW', label: 'Guinea-Bissau' },
  { value: 'UA', label: 'Ukraine' },
  { value: 'GB', label: 'United Kingdom', aliases: ['UK'] },
  { value: 'US', label: 'United States' },
];

test.each([
  ["  COTE d'ivoire ", ['CI']],
  ['guinea', ['GN', 'GW', 'GQ']],
  ['guinea bissau', ['GW']],
  ['u.k.', ['GB', 'UA']],
  ['us', ['US', 'AU']],
  ['[*', []],
  [' ', COUNTRIES.map(({ value }) => value)],
])('"%s" finds %j', (search, expected) => {
  expect(matchOptions(COUNTRIES, search).map(({ value }) => value)).toEqual(expected);
});
