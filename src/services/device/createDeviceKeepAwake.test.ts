import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceKeepAwake } from './createDeviceKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it('deactivates only the tag of the released lock', async () => {
  const keepAwake = createDeviceKeepAwake();
  keepAwake.acquireLock();
  const releaseLock = keepAwake.acquireLock();

  releaseLock();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([
    ['splitframe-0'],
    ['splitframe-1'],
  ]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['splitframe-1']]);
});

it('does not deactivate a lock while its activation is pending', async () => {
  jest.mocked(activateKeepAwakeAsync).mockReturnValueOnce(new Promise(() => {}));
  const releaseLock = createDeviceKeepAwake().acquireLock();

  releaseLock();
  await jest.advanceTimersByTimeAsync(0);

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
