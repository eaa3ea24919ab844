import { suggestValues } from './suggestValues';

it('lists each value once, most frequent first', () => {
  expect(suggestValues('', ['Maya', '', 'Jonas', 'Jonas'])).toEqual(['Jonas', 'Maya']);
});

it('matches a prefix regardless of case and spacing', () => {
  expect(suggestValues('100M', ['100 m hurdles', '200 m'])).toEqual(['100 m hurdles']);
});

it('omits the value that equals the typed text', () => {
  expect(suggestValues('Jon', ['Jon', 'Jonas'])).toEqual(['Jonas']);
});

it('returns at most 8 values', () => {
  expect(suggestValues('', [...'abcdefghij'])).toHaveLength(8);
});
