import { type ApiRequest, sendRequest } from '@/api/sendRequest';

import { createDeviceServer } from './createDeviceServer';

function sendDeviceRequest(overrides: Partial<ApiRequest>) {
  const server = { ...createDeviceServer(), baseUrl: 'https://backup.example.com' };
  return sendRequest(server, { method: 'get', path: '/health', expectedStatus: 200, ...overrides });
}

/** Makes fetch wait until its request is aborted. */
function mockStalledFetch() {
  jest.spyOn(globalThis, 'fetch').mockImplementation((request) => {
    const { signal } = request as Request;
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  jest.restoreAllMocks();
});

it.each([
  ['https://backup.example.com/', 'https://backup.example.com'],
  ['http://backup.example.com', null],
  ['', null],
])('turns EXPO_PUBLIC_SERVER_URL %j into baseUrl %j', (variable, expectedBaseUrl) => {
  process.env.EXPO_PUBLIC_SERVER_URL = variable;

  expect(createDeviceServer().baseUrl).toBe(expectedBaseUrl);
});

it('sends and receives bytes through fetch', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (request) => new Response(await (request as Request).arrayBuffer()));

  const body = await sendDeviceRequest({
    method: 'put',
    data: Uint8Array.of(0, 128, 255).buffer,
    responseType: 'arraybuffer',
  });

  expect([...new Uint8Array(body as ArrayBuffer)]).toEqual([0, 128, 255]);
});

it('aborts a stalled request after its timeout', async () => {
  mockStalledFetch();

  const result = sendDeviceRequest({ timeout: 5000 }).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await result).toMatchObject({ message: 'GET /health: timeout of 5000ms exceeded' });
});

it('aborts a stalled request with its signal', async () => {
  mockStalledFetch();
  const controller = new AbortController();
  const result = sendDeviceRequest({ signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'no_response' });
});
