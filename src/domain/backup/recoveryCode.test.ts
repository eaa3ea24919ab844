import * as fc from 'fast-check';

import { createSecret, formatRecoveryCode, parseRecoveryCode, SECRET_LENGTH } from './recoveryCode';

const SECRET = '0123456789ABCDEFGHJKMNPQRV';
const CODE = '01234-56789-ABCDE-FGHJK-MNPQR-VRG4K';
const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];

const secrets = fc
  .uint8Array({ minLength: SECRET_LENGTH, maxLength: SECRET_LENGTH })
  .map(createSecret);

function getSymbols(secret: string) {
  return [...formatRecoveryCode(secret).replaceAll('-', '')];
}

it('formats a secret and its checksum as six groups', () => {
  expect(formatRecoveryCode(SECRET)).toBe(CODE);
});

it.each([
  ['lower case', CODE.toLowerCase()],
  ['no separators', CODE.replaceAll('-', '')],
  ['spaces', CODE.replaceAll('-', '  ')],
  ['line breaks', `\n${CODE.replaceAll('-', '\r\n')}\n`],
  ['en dashes', CODE.replaceAll('-', '–')],
  ['zero-width spaces', CODE.replaceAll('-', '\u200b')],
  ['O for 0', CODE.replace('0', 'O')],
  ['l for 1', CODE.replace('1', 'l')],
  ['I for 1', CODE.replace('1', 'I')],
  ['U for V', CODE.replace('V', 'U')],
  ['full-width digits', CODE.replace('01234', '０１２３４')],
  ['surrounding words', `Splitframe code: “${CODE}”. Keep it safe!`],
])('parses a code with %s', (_description, text) => {
  expect(parseRecoveryCode(text)).toBe(SECRET);
});

it.each([
  [' ', 'Enter your recovery code.'],
  [CODE.slice(0, -1), 'A recovery code has 30 characters. You entered 29 characters.'],
  [`7${CODE}`, 'A recovery code has 30 characters. You entered 31 characters.'],
  [CODE.replace('5', 'S'), 'This code has a typo. Check each character against the original.'],
])('rejects %j', (text, userMessage) => {
  expect(() => parseRecoveryCode(text)).toThrow(expect.objectContaining({ userMessage }));
});

it('parses the code of any secret', () => {
  fc.assert(
    fc.property(secrets, (secret) => {
      expect(parseRecoveryCode(formatRecoveryCode(secret))).toBe(secret);
    }),
    { seed: 1 },
  );
});

it('rejects any code with one wrong symbol', () => {
  fc.assert(
    fc.property(secrets, fc.nat(29), fc.constantFrom(...ALPHABET), (secret, index, symbol) => {
      const symbols = getSymbols(secret);
      fc.pre(symbols[index] !== symbol);
      symbols[index] = symbol;

      expect(() => parseRecoveryCode(symbols.join(''))).toThrow('invalid checksum');
    }),
    { seed: 1 },
  );
});

it('rejects any code with two adjacent symbols transposed', () => {
  fc.assert(
    fc.property(secrets, fc.nat(28), (secret, index) => {
      const symbols = getSymbols(secret);
      fc.pre(symbols[index] !== symbols[index + 1]);
      symbols.splice(index, 2, symbols[index + 1], symbols[index]);

      expect(() => parseRecoveryCode(symbols.join(''))).toThrow('invalid checksum');
    }),
    { seed: 1 },
  );
});
