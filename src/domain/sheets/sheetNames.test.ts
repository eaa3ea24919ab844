import { createCopyName, createUniqueName } from './sheetNames';

it('numbers a name that is taken in another case', () => {
  expect(createUniqueName('Lap splits', ['lap splits', 'Lap splits 2'])).toBe('Lap splits 3');
});

it.each([
  ['Relay', ['Relay'], 'Relay copy'],
  ['Relay', ['Relay', 'Relay copy'], 'Relay copy 2'],
  ['Relay copy', ['Relay copy'], 'Relay copy 2'],
])('names the copy of %j among %j as %j', (name, existingNames, expectedName) => {
  expect(createCopyName(name, existingNames)).toBe(expectedName);
});

it('shortens the name of a copy to 80 code points', () => {
  expect(createCopyName('🏃'.repeat(80), [])).toBe(`${'🏃'.repeat(75)} copy`);
});
