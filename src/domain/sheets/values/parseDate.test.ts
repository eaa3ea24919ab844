import dayjs from 'dayjs';
import * as fc from 'fast-check';

import { parseDate, readIsoDate } from './parseDate';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const dateArbitrary = fc
  .integer({ min: 0, max: 100_000 })
  .map((dayCount) => dayjs('1900-01-01T12:00').add(dayCount, 'day'));

describe('parseDate', () => {
  it.each([
    ['2027-01-09', '2027-01-09'],
    ['2027-1-9', '2027-01-09'],
    ['2027/01/09', '2027-01-09'],
    ['2027. 1. 9.', '2027-01-09'],
    ['20270109', '2027-01-09'],
    ['9 Jan 2027', '2027-01-09'],
    ['9-JAN-2027', '2027-01-09'],
    ['January 9th, 2027', '2027-01-09'],
    ['Saturday, 9th of January 2027', '2027-01-09'],
    ['1 Sept. 2027', '2027-09-01'],
    ['25.01.2027', '2027-01-25'],
    ['01.02.2027', '2027-02-01'],
    ['25/01/2027', '2027-01-25'],
    ['01/25/2027', '2027-01-25'],
    ['3/3/2027', '2027-03-03'],
    ['2028-02-29', '2028-02-29'],
    [' 9\u00A0Jan\u202F2027 ', '2027-01-09'],
    ['2027–01–09', '2027-01-09'],
    ['２０２７／０１／０９', '2027-01-09'],
    ['2027年1月9日', '2027-01-09'],
    [' ', ''],
  ])('parses %j as %j', (text, value) => {
    expect(parseDate(text)).toEqual({ isValid: true, value });
  });

  it.each([
    ['01/02/2027', 'This date is ambiguous. Type 1 Feb 2027 or 2 Jan 2027.'],
    ['12-11-2027', 'This date is ambiguous. Type 12 Nov 2027 or 11 Dec 2027.'],
    ['2027-02-30', 'This date is impossible: February 2027 has 28 days.'],
    ['2100-02-29', 'This date is impossible: February 2100 has 28 days.'],
    ['2027-04-31', 'This date is impossible: April 2027 has 30 days.'],
    ['2027-13-01', 'This date is impossible: there is no month 13.'],
    ['13/14/2027', 'This date is impossible: there is no month 14.'],
    ['2027-01-00', 'This date is impossible: there is no day 0.'],
    ['0227-01-09', 'The year must be from 1900 to 2199.'],
    ['25.01.27', 'Write the year with four digits.'],
    ['9 Jan', 'Add the year.'],
    ['2027-01', 'Add the day.'],
    ['9 Ju 2027', 'This is not a date. Type it like 2027-01-09 or 9 Jan 2027.'],
    ['2027-01-09 23:30', 'This is not a date. Type it like 2027-01-09 or 9 Jan 2027.'],
    ['soon', 'This is not a date. Type it like 2027-01-09 or 9 Jan 2027.'],
  ])('rejects %j and names the cause', (text, errorMessage) => {
    expect(parseDate(text)).toEqual({ isValid: false, errorMessage });
  });

  it.each(['YYYY-MM-DD', 'YYYY/M/D', 'D.M.YYYY', 'D MMM YYYY', 'dddd, MMMM D, YYYY'])(
    'reads any date written as %s',
    (format) => {
      fc.assert(
        fc.property(dateArbitrary, (date) => {
          expect(readIsoDate(date.format(format))).toBe(date.format('YYYY-MM-DD'));
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it.each([
    [2027, 365],
    [2028, 366],
  ])('accepts exactly the calendar days of %i', (year, expectedDayCount) => {
    const parts = Array.from({ length: 33 }, (_, index) => String(index).padStart(2, '0'));
    const texts = parts.flatMap((month) => parts.map((day) => `${year}-${month}-${day}`));

    expect(texts.filter((text) => parseDate(text).isValid)).toHaveLength(expectedDayCount);
  });
});

describe('readIsoDate', () => {
  it.each(['', 'soon', '2027-02-30'])('returns null for %j', (value) => {
    expect(readIsoDate(value)).toBeNull();
  });
});
