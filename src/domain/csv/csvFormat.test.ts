import { type CsvFormat, formatTextField, formatValueField } from './csvFormat';

const POINT_FORMAT: CsvFormat = { decimalMark: '.', timeFormat: 'display' };
const COMMA_FORMAT: CsvFormat = { decimalMark: ',', timeFormat: 'display' };

describe('formatTextField', () => {
  it.each(['=1+1', '+x', '-x', '@x', '-1+1', ' =1+1', '\t=1+1', '=1\n+1', '＝1+1', '+4912345'])(
    'escapes the formula %j',
    (text) => {
      expect(formatTextField(text, POINT_FORMAT)).toBe(`'${text}`);
    },
  );

  it.each(['007', '1e3', '(5)', '3/4', '1-2', '1:75', '50%', '12,34', '12345678901234567'])(
    'escapes %j, which a spreadsheet would convert',
    (text) => {
      expect(formatTextField(text, POINT_FORMAT)).toBe(`'${text}`);
    },
  );

  it.each(['Maya', '100 m', 'a=b', 'Anne-Marie', '0', '3', '1.5', '-1.2'])(
    'keeps %j unchanged',
    (text) => {
      expect(formatTextField(text, POINT_FORMAT)).toBe(text);
    },
  );

  it('escapes a point that a decimal comma locale would read as a thousands separator', () => {
    expect(formatTextField('12.340', COMMA_FORMAT)).toBe("'12.340");
  });
});

describe('formatValueField', () => {
  it.each([
    ['.', 'display', '1:02:03.456'],
    [',', 'display', '1:02:03,456'],
    ['.', 'seconds', '3723.456'],
    [',', 'seconds', '3723,456'],
  ] as const)(
    'formats a time with mark %j and format %j as %j',
    (decimalMark, timeFormat, expectedField) => {
      expect(formatValueField('1:02:03.456', 'time', { decimalMark, timeFormat })).toBe(
        expectedField,
      );
    },
  );

  it.each([
    ['12,34', 'time', '0:12.340'],
    ['DNF', 'time', 'DNF'],
    ['=1+1', 'time', "'=1+1"],
    ['', 'time', ''],
    ['9 Jan 2027', 'date', '2027-01-09'],
    ['01/02/2027', 'date', "'01/02/2027"],
  ] as const)('formats %j of type %s as %j', (value, type, expectedField) => {
    expect(formatValueField(value, type, POINT_FORMAT)).toBe(expectedField);
  });
});
