import { getCellDisplay } from './getCellDisplay';

it.each([
  ['12,34', 'time', '0:12.340'],
  ['01:02.300', 'time', '1:02.300'],
  ['9 Jan 2027', 'date', '2027-01-09'],
  ['12,34', 'text', '12,34'],
] as const)('displays %j as a %s in the form %j', (value, type, text) => {
  expect(getCellDisplay(value, type)).toEqual({ text, type, mismatchMessage: null });
});

it('displays a value that does not fit as typed, with the reason', () => {
  expect(getCellDisplay('-3', 'time')).toEqual({
    text: '-3',
    type: 'text',
    mismatchMessage: 'A time cannot be negative.',
  });
});
