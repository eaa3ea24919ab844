import { sendRequest } from '@/api/sendRequest';

import { createDevServer } from './createDevServer';
import { Faults } from './Faults';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.example:8081' } }));

it("uses port 8000 on Metro's host", () => {
  expect(createDevServer(new Faults()).baseUrl).toBe('http://laptop.example:8000');
});

it.each([
  ['offline', 'Network Error'],
  ['serverFailure', 'status 500'],
] as const)('fails a request while the %s fault is active', async (faultName, expectedMessage) => {
  const faults = new Faults();
  faults.setActive(faultName);

  const response = sendRequest(createDevServer(faults), {
    method: 'get',
    path: '/health',
    expectedStatus: 200,
  });

  await expect(response).rejects.toThrow(expectedMessage);
});
