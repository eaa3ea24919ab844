import { getLocales } from 'expo-localization';

import type { Locale } from '../Locale';

export function createDeviceLocale(): Locale {
  return {
    // The Arabic decimal separator goes with Arabic digits. With ASCII digits it is a point.
    getDecimalMark: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),
  };
}
