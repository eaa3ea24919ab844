import { normalizeInput } from './normalizeInput';
import { acceptValue, type ParseResult, rejectValue } from './parseResult';
import { formatTime } from '../../format/formatTime';
import { MS_PER_HOUR } from '../../timeUnits';

/** Results without a time: did not finish, did not start, disqualified. */
export const TIME_STATUSES = ['DNF', 'DNS', 'DQ'] as const;

export type TimeStatus = (typeof TIME_STATUSES)[number];

const MAX_HOURS = 1000;

/** Matches exactly the output of formatTime. */
const CANONICAL_PATTERN = /^(?!0\d)(?:([1-9]\d*):(?=\d\d))?([0-5]?\d):([0-5]\d)\.(\d{3})$/;

/** Each pattern captures hours, minutes, seconds and the fraction. Any of them may be absent. */
const TIME_PATTERNS = [
  // 1:02:03.456
  /^(\d+):(\d+):(\d+)(?:[.,](\d*))?[h"]?$/,
  // 1:02.3 and :45
  /^()(\d*):(\d+)(?:[.,](\d*))?['"]?$/,
  // 1.02,3 as in Nordic result lists
  /^()(\d+)\.(\d\d),(\d+)$/,
  // 1.02.3 and 1.02.345. With two last digits, the first number could be hours.
  /^()(\d+)\.(\d\d)\.(\d|\d{3})$/,
  // 1'02"30
  /^(?:(\d+)h)?(?:(\d+)')?(\d+)"(\d+)$/,
  // 12.34, 12.34" and 1h2'3.4"
  /^(?=.*\d)(?:(\d+)h)?(?:(\d+)')?(?:(\d+)(?:[.,](\d*))?"?)?$/,
  // .5
  /^()()()[.,](\d+)"?$/,
];

export function isTimeStatus(value: string): value is TimeStatus {
  return TIME_STATUSES.some((status) => status === value);
}

/** Rewrites unit words as h, ' and ", and removes spaces and the plus sign of a gap. */
function abbreviateUnits(input: string): string {
  return (
    input
      .replace(/ |^\+/g, '')
      .replace(/hours?|hrs?/, 'h')
      .replace(/minutes?|mins?/, "'")
      .replace(/seconds?|secs?|s/, '"')
      // A lone "100m" is a distance, so "m" means minutes only beside another unit.
      .replace(/m(?=\d)/, "'")
      // In "2h05" the number after the hours is minutes.
      .replace(/(h\d+)m?$/, "$1'")
  );
}

function explainUnknownFormat(input: string): string {
  if (/^-[\d.,]/.test(input)) return 'A time cannot be negative.';
  if (/^[\d:]*:$/.test(input)) return 'Add the seconds after the colon.';
  const dottedParts = /^(\d+)[.,](\d\d)[.,](\d\d)$/.exec(input);
  if (dottedParts) {
    const [, first, second, third] = dottedParts;
    return `This could be ${first}:${second}.${third} or ${first}:${second}:${third}. Type the one you mean.`;
  }
  return 'This is not a time. Type it like 12.34 or 1:02.3, or DNF, DNS or DQ.';
}

function convertTimeParts([, hours, minutes, seconds, fraction]: RegExpExecArray): ParseResult {
  if ((hours || minutes) && Number(seconds) >= 60) {
    return rejectValue(`Seconds go up to 59, and this has ${Number(seconds)}.`);
  }
  if (hours && Number(minutes) >= 60) {
    return rejectValue(`Minutes go up to 59, and this has ${Number(minutes)}.`);
  }
  // Rounding an integer count of 0.1 ms avoids the binary error of a decimal fraction.
  const fractionMs = Math.round(Number((fraction ?? '').padEnd(4, '0').slice(0, 4)) / 10);
  const timeMs = sumTimeParts(hours, minutes, seconds) + fractionMs;
  if (timeMs >= MAX_HOURS * MS_PER_HOUR) return rejectValue('A time must be under 1,000 hours.');
  return acceptValue(formatTime(timeMs));
}

function sumTimeParts(hours = '', minutes = '', seconds = ''): number {
  return ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000;
}

/** Parses a typed time to m:ss.SSS, h:mm:ss.SSS or a TimeStatus. Blank `text` yields "". */
export function parseTime(text: string): ParseResult {
  if (CANONICAL_PATTERN.test(text)) return acceptValue(text);
  const spacedInput = normalizeInput(text);
  if (spacedInput === '') return acceptValue('');

  const status = spacedInput.replace(/[ .]/g, '').toUpperCase().replace('DSQ', 'DQ');
  if (isTimeStatus(status)) return acceptValue(status);

  if (/\d \d/.test(spacedInput)) {
    return rejectValue('There is a space between the digits. Use a colon or a point.');
  }
  const input = abbreviateUnits(spacedInput);
  for (const pattern of TIME_PATTERNS) {
    const parts = pattern.exec(input);
    if (parts) return convertTimeParts(parts);
  }
  return rejectValue(explainUnknownFormat(input));
}

function readCanonicalTimeMs(value: string): number | null {
  const parts = CANONICAL_PATTERN.exec(value);
  return parts && sumTimeParts(parts[1], parts[2], parts[3]) + Number(parts[4]);
}

/**
 * Returns the milliseconds of a stored value, or null for a blank, a TimeStatus or other text.
 * A canonical value takes one regular expression; any other goes through parseTime.
 */
export function readTimeMs(value: string): number | null {
  const timeMs = readCanonicalTimeMs(value);
  if (timeMs !== null) return timeMs;
  const result = parseTime(value);
  return result.isValid ? readCanonicalTimeMs(result.value) : null;
}
