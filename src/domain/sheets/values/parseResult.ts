/** `value` is the canonical string to store. `errorMessage` is shown on screen. */
export type ParseResult =
  { isValid: true; value: string } | { isValid: false; errorMessage: string };

export function acceptValue(value: string): ParseResult {
  return { isValid: true, value };
}

export function rejectValue(errorMessage: string): ParseResult {
  return { isValid: false, errorMessage };
}
