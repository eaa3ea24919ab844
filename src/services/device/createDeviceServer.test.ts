import { createDeviceServer } from './createDeviceServer';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
});

it.each([
  ['https://backup.example.com/', 'https://backup.example.com'],
  ['http://backup.example.com', null],
  ['', null],
])('turns EXPO_PUBLIC_SERVER_URL %j into baseUrl %j', (variable, expectedBaseUrl) => {
  process.env.EXPO_PUBLIC_SERVER_URL = variable;

  expect(createDeviceServer().baseUrl).toBe(expectedBaseUrl);
});
