import { getNameKey, parseName, parseOptionalName, validateName } from './names';

it('collapses stray white space', () => {
  expect(parseName('  100 m \u00a0 season ')).toBe('100 m season');
});

it.each([
  ['  ', 'Enter a name.'],
  ['a'.repeat(81), 'Use 80 characters or fewer.'],
  ['🏃'.repeat(80), null],
])('validates %j as %j', (text, expected) => {
  expect(validateName(text)).toBe(expected);
});

it('parses a blank optional name as null', () => {
  expect(parseOptionalName(' ')).toBeNull();
});

it.each([
  ['Maya Lin', ' maya  LIN'],
  ['100 m', '100M'],
  ['\u202BMaya\u202C\u200F', 'Maya'],
  ['Zo\u00e9', 'Zoe\u0301'],
])('returns equal keys for %j and %j', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});
