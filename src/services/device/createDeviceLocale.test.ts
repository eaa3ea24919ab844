import { getLocales, type Locale } from 'expo-localization';

import { createDeviceLocale } from './createDeviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  [',', ','],
  ['.', '.'],
  ['\u066B', '.'],
  [null, '.'],
])('maps decimalSeparator %j to the decimal mark %j', (decimalSeparator, expectedMark) => {
  jest.mocked(getLocales).mockReturnValue([{ decimalSeparator } as Locale]);

  expect(createDeviceLocale().getDecimalMark()).toBe(expectedMark);
});
