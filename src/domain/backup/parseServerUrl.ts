const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Returns `text` without trailing slashes, or null if it is not an HTTPS base URL. */
export function parseServerUrl(text: string | undefined): string | null {
  const url = text?.trim() ?? '';
  return HTTPS_URL_PATTERN.test(url) ? url.replace(/\/+$/, '') : null;
}
