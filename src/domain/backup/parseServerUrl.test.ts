import { parseServerUrl } from './parseServerUrl';

it.each([
  ['https://backup.example.com', 'https://backup.example.com'],
  [' https://example.com:8443/splitframe/ ', 'https://example.com:8443/splitframe'],
])('accepts %j', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

it.each([
  undefined,
  '',
  'backup.example.com',
  'http://backup.example.com',
  'https://',
  'https://user:password@example.com',
  'https://example.com/?key=1',
])('refuses %j', (text) => {
  expect(parseServerUrl(text)).toBeNull();
});
