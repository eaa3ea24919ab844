const FULL_WIDTH_OFFSET = 0xfee0;

/**
 * Maps the digits, punctuation and spaces of phone keyboards and pasted text to lowercase ASCII.
 * NFKC is unsuitable: it would turn the footnote mark in "12.3²" into a digit.
 */
export function normalizeInput(text: string): string {
  return (
    text
      .replace(/[\uFF01-\uFF5E]/g, (character) =>
        String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
      )
      // Both Arabic-Indic digit ranges start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      // Zero-width characters and direction marks.
      .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\u066B。]/g, '.')
      .replace(/[‘’′´`]/g, "'")
      .replace(/[“”„″]|''/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}
