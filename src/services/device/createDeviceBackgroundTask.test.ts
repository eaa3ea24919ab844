import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createDeviceBackgroundTask, defineBackgroundTask } from './createDeviceBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['Success', () => Promise.resolve(), 1],
  ['Failed', () => Promise.reject(new Error('SQLITE_CANTOPEN')), 2],
])('reports %s to the system', async (_resultName, runTask, expectedResult) => {
  defineBackgroundTask(runTask);
  const [[taskName, executeTask]] = jest.mocked(defineTask).mock.calls;

  const result = await executeTask({
    data: {},
    error: null,
    executionInfo: { taskName, eventId: '1' },
  });

  expect(result).toBe(expectedResult);
});

it('registers the task once', async () => {
  const task = createDeviceBackgroundTask();

  await task.setScheduled(true);
  await task.setScheduled(true);

  expect(jest.mocked(registerTaskAsync).mock.calls).toEqual([
    ['backup-queue', { minimumInterval: 15 }],
  ]);
});

it('unregisters a task that an earlier launch registered', async () => {
  await createDeviceBackgroundTask().setScheduled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith('backup-queue');
});

it('registers again after a failed registration', async () => {
  const task = createDeviceBackgroundTask();
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(new Error('unavailable'));
  await expect(task.setScheduled(true)).rejects.toThrow('unavailable');

  await task.setScheduled(true);

  expect(registerTaskAsync).toHaveBeenCalledTimes(2);
});
