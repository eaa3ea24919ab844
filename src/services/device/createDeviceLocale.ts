import type { Locale } from '../Locale';

export function createDeviceLocale(): Locale {
  return {};
}
