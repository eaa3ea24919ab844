import { parseRowIndex } from './parseRowIndex';

it.each([
  ['1', 0],
  [' 5000 ', 4999],
  ['1,200', 1199],
  ['１２', 11],
])('parses %j as index %i', (text, expectedIndex) => {
  expect(parseRowIndex(text, 5000)).toBe(expectedIndex);
});

it.each(['', '0', '5001', '-1', '1.5', '1e3', 'last'])('rejects %j', (text) => {
  expect(parseRowIndex(text, 5000)).toBeNull();
});
