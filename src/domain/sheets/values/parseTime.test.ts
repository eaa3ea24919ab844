import * as fc from 'fast-check';

import { parseTime, readTimeMs } from './parseTime';
import { formatGap, formatSeconds, formatTime } from '../../format/formatTime';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const timeMsArbitrary = fc.integer({ min: 0, max: 999 * 3_600_000 });
const keypadTextArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789:.,\'" hms') });

describe('parseTime', () => {
  it.each([
    ['12.34', '0:12.340'],
    ['12,34', '0:12.340'],
    ['1:02.3', '1:02.300'],
    ['1:02', '1:02.000'],
    [':45', '0:45.000'],
    ['62.3', '1:02.300'],
    ['1:02:03.456', '1:02:03.456'],
    ['1\'02"30', '1:02.300'],
    ['12.34 s', '0:12.340'],
    ['  1 : 02 . 3 ', '1:02.300'],
    ['0', '0:00.000'],
    ['12.', '0:12.000'],
    ['.5', '0:00.500'],
    ['75:30', '1:15:30.000'],
    ['+0.560', '0:00.560'],
    ['1.02,3', '1:02.300'],
    ['1.02.3', '1:02.300'],
    ['1.02.345', '1:02.345'],
    ['12"34', '0:12.340'],
    ['12s34', '0:12.340'],
    ["1'02''30", '1:02.300'],
    ["1'02", '1:02.000'],
    ['1m 2.3s', '1:02.300'],
    ['4 min', '4:00.000'],
    ['1:02 min', '1:02.000'],
    ['2h05', '2:05:00.000'],
    ['2h 5m', '2:05:00.000'],
    ['1 hour 2 minutes 3 seconds', '1:02:03.000'],
    ['12.34 SEC', '0:12.340'],
    ['', ''],
    ['  ', ''],
  ])('parses %j as %j', (text, value) => {
    expect(parseTime(text)).toEqual({ isValid: true, value });
  });

  it.each([
    ['smart quotes', '1’02”30', '1:02.300'],
    ['opening smart quotes', '1‘02“30', '1:02.300'],
    ['primes', '1′02″30', '1:02.300'],
    ['a no-break space', '12.34\u00A0s', '0:12.340'],
    ['a narrow no-break space', '12,34\u202Fs', '0:12.340'],
    ['full-width characters', '１：０２．３', '1:02.300'],
    ['Arabic-Indic digits', '١٢٫٣٤', '0:12.340'],
    ['direction marks', '\u200E12.34\u200F', '0:12.340'],
    ['a trailing newline', '12.34\r\n', '0:12.340'],
  ])('accepts %s', (_description, text, value) => {
    expect(parseTime(text)).toEqual({ isValid: true, value });
  });

  it.each([
    ['1.0005', '0:01.001'],
    ['1.00049', '0:01.000'],
    ['59.9996', '1:00.000'],
  ])('rounds %j to the nearest millisecond', (text, value) => {
    expect(parseTime(text)).toEqual({ isValid: true, value });
  });

  it.each([
    ['DNF', 'DNF'],
    [' dns ', 'DNS'],
    ['dq', 'DQ'],
    ['DSQ', 'DQ'],
    ['D.N.F.', 'DNF'],
  ])('parses the status %j as %j', (text, value) => {
    expect(parseTime(text)).toEqual({ isValid: true, value });
  });

  it.each([
    ['1:75', 'Seconds go up to 59, and this has 75.'],
    ['1:60.0', 'Seconds go up to 59, and this has 60.'],
    ['1:61:00', 'Minutes go up to 59, and this has 61.'],
    ['-3', 'A time cannot be negative.'],
    ['−0.5', 'A time cannot be negative.'],
    ['1:', 'Add the seconds after the colon.'],
    ['12 34', 'There is a space between the digits. Use a colon or a point.'],
    ['1.02.30', 'This could be 1:02.30 or 1:02:30. Type the one you mean.'],
    ['1000:00:00', 'A time must be under 1,000 hours.'],
  ])('rejects %j and names the cause', (text, errorMessage) => {
    expect(parseTime(text)).toEqual({ isValid: false, errorMessage });
  });

  it.each(['fast', '100 m', '1e3', '12.3²', '1,234.5', '1:2:3:4', '.', 's', '2027-01-09'])(
    'rejects %j as not a time',
    (text) => {
      expect(parseTime(text)).toEqual({
        isValid: false,
        errorMessage: 'This is not a time. Type it like 12.34 or 1:02.3, or DNF, DNS or DQ.',
      });
    },
  );

  it('returns its own output unchanged', () => {
    fc.assert(
      fc.property(keypadTextArbitrary, (text) => {
        const result = parseTime(text);
        fc.pre(result.isValid);
        expect(parseTime(result.value)).toEqual(result);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('readTimeMs', () => {
  it.each([
    ['0:12.340', 12_340],
    ['1:02:03.456', 3_723_456],
    ['12,34', 12_340],
    ['DNF', null],
    ['', null],
    ['1:75.000', null],
  ])('reads %j as %j', (value, expectedTimeMs) => {
    expect(readTimeMs(value)).toBe(expectedTimeMs);
  });

  it.each([
    ['formatTime', formatTime],
    ['formatSeconds', formatSeconds],
    ['formatGap', formatGap],
  ])('inverts %s', (_name, formatValue) => {
    fc.assert(
      fc.property(timeMsArbitrary, (timeMs) => {
        expect(readTimeMs(formatValue(timeMs))).toBe(timeMs);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
