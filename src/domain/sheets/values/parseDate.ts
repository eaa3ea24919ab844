import { normalizeInput } from './normalizeInput';
import { acceptValue, type ParseResult, rejectValue } from './parseResult';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Matches the canonical dates that exist in every year, which are all except 29 February. */
const CANONICAL_PATTERN =
  /^(?:19|20|21)\d\d-(?!02-(?:29|3)|(?:0[469]|11)-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const WEEKDAY_PATTERN = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b/;

const UNKNOWN_FORMAT_MESSAGE = 'This is not a date. Type it like 2027-01-09 or 9 Jan 2027.';

function getDayCount(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

function convertDateParts(year: number, month: number, day: number): ParseResult {
  if (year < MIN_YEAR || year > MAX_YEAR) {
    return rejectValue(`The year must be from ${MIN_YEAR} to ${MAX_YEAR}.`);
  }
  if (month < 1 || month > 12) {
    return rejectValue(`This date is impossible: there is no month ${month}.`);
  }
  if (day < 1) return rejectValue('This date is impossible: there is no day 0.');
  const dayCount = getDayCount(year, month);
  if (day > dayCount) {
    return rejectValue(
      `This date is impossible: ${MONTH_NAMES[month - 1]} ${year} has ${dayCount} days.`,
    );
  }
  return acceptValue([year, month, day].map((part) => String(part).padStart(2, '0')).join('-'));
}

/** Returns the month, from 1, whose English name starts with `word`, or null. */
function findMonth(word: string): number | null {
  if (word.length < 3) return null;
  const index = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(word));
  return index === -1 ? null : index + 1;
}

/** Splits into numbers and words, without separators, a weekday or ordinal suffixes. */
function splitTokens(input: string): string[] {
  const dateText = input.replace(WEEKDAY_PATTERN, '').replace(/(\d)(?:st|nd|rd|th)(?: of)?/, '$1 ');
  return dateText.match(/\d+|[^\d ,./年月日-]+/g) ?? [];
}

/** Describes tokens as a string: Y for four digits, n for one or two, M for a month name. */
function getTokenShape(tokens: string[]): string {
  return tokens
    .map((token) => {
      if (/^\d{4}$/.test(token)) return 'Y';
      if (/^\d\d?$/.test(token)) return 'n';
      return findMonth(token) === null ? '?' : 'M';
    })
    .join('');
}

/** Reads `first`/`second`/`year`, where countries disagree on which number is the day. */
function resolveDayAndMonth(first: number, second: number, year: number): ParseResult {
  if (first > 12 || first === second || first === 0) return convertDateParts(year, second, first);
  if (second > 12 || second === 0) return convertDateParts(year, first, second);
  const formatReading = (day: number, month: number): string =>
    `${day} ${MONTH_NAMES[month - 1].slice(0, 3)} ${year}`;
  return rejectValue(
    `This date is ambiguous. Type ${formatReading(first, second)} or ${formatReading(second, first)}.`,
  );
}

/** Parses a typed calendar date to YYYY-MM-DD. Blank `text` yields "". No time zone is involved. */
export function parseDate(text: string): ParseResult {
  if (CANONICAL_PATTERN.test(text)) return acceptValue(text);
  const input = normalizeInput(text).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (input === '') return acceptValue('');

  const tokens = splitTokens(input);
  const [first, second, third] = tokens.map((token) => findMonth(token) ?? Number(token));
  switch (getTokenShape(tokens)) {
    case 'Ynn':
    case 'YMn':
      return convertDateParts(first, second, third);
    case 'nMY':
      return convertDateParts(third, second, first);
    case 'MnY':
      return convertDateParts(third, first, second);
    case 'nnY':
      // The countries that separate with points all put the day first.
      return /\d\. ?\d+\./.test(input)
        ? convertDateParts(third, second, first)
        : resolveDayAndMonth(first, second, third);
    case 'nnn':
    case 'nMn':
    case 'Mnn':
      return rejectValue('Write the year with four digits.');
    case 'nn':
    case 'nM':
    case 'Mn':
      return rejectValue('Add the year.');
    case 'Yn':
    case 'MY':
      return rejectValue('Add the day.');
    default:
      return rejectValue(UNKNOWN_FORMAT_MESSAGE);
  }
}

/** Returns a stored value as YYYY-MM-DD, or null for a blank or for text that is not a date. */
export function readIsoDate(value: string): string | null {
  const result = parseDate(value);
  return result.isValid && result.value !== '' ? result.value : null;
}
