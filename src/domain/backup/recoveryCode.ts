import { UserFacingError } from '../errors';
import { formatCount } from '../format/formatQuantity';

/** Crockford's Base32, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SYMBOL_ALIASES: Record<string, string> = { I: '1', L: '1', O: '0', U: 'V' };

/** 26 symbols hold 130 bits. */
export const SECRET_LENGTH = 26;
const CHECKSUM_LENGTH = 4;
const CODE_LENGTH = SECRET_LENGTH + CHECKSUM_LENGTH;
/** A prime below 32^4, so every wrong symbol and every adjacent transposition is detected. */
const CHECKSUM_MODULUS = 1_000_003;

function calculateChecksum(secret: string): string {
  const remainder = [...secret].reduce(
    (value, symbol) => (value * ALPHABET.length + ALPHABET.indexOf(symbol)) % CHECKSUM_MODULUS,
    1,
  );
  const digits = remainder.toString(ALPHABET.length).padStart(CHECKSUM_LENGTH, '0');
  return [...digits].map((digit) => ALPHABET[parseInt(digit, ALPHABET.length)]).join('');
}

function isValidCode(code: string): boolean {
  return code.slice(SECRET_LENGTH) === calculateChecksum(code.slice(0, SECRET_LENGTH));
}

/** Maps each of SECRET_LENGTH `randomBytes` to one symbol. */
export function createSecret(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Returns `secret` and its checksum in hyphenated groups of five symbols. */
export function formatRecoveryCode(secret: string): string {
  return `${secret}${calculateChecksum(secret)}`.replace(/(.{5})(?!$)/g, '$1-');
}

/**
 * Returns the secret of the recovery code in `text`, ignoring case, separators and surrounding
 * words. Throws a UserFacingError, which never contains `text`, if there is no valid code.
 */
export function parseRecoveryCode(text: string): string {
  const words =
    text
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[ILOU]/g, (letter) => SYMBOL_ALIASES[letter])
      .match(/[0-9A-Z]+/g) ?? [];
  const symbols = words.join('');

  let wordOffset = 0;
  for (const word of words) {
    const code = symbols.slice(wordOffset, wordOffset + CODE_LENGTH);
    if (isValidCode(code)) return code.slice(0, SECRET_LENGTH);
    wordOffset += word.length;
  }

  if (symbols.length === 0) {
    throw new UserFacingError('recovery code is empty', 'Enter your recovery code.');
  }
  if (symbols.length !== CODE_LENGTH) {
    throw new UserFacingError(
      `recovery code has ${symbols.length} symbols, expected ${CODE_LENGTH}`,
      `A recovery code has ${CODE_LENGTH} characters. You entered ${formatCount(symbols.length, 'character')}.`,
    );
  }
  throw new UserFacingError(
    'recovery code has an invalid checksum',
    'This code has a typo. Check each character against the original.',
  );
}
