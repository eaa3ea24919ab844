import { createDeviceSqlite } from './createDeviceSqlite';

const mockStatement = {
  executeForRawResultAsync: jest.fn(async (params) => ({ getAllAsync: async () => [params] })),
  finalizeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

beforeEach(() => jest.clearAllMocks());

it('resolves to the raw rows for the bound parameters', async () => {
  const connection = await createDeviceSqlite().openConnection();

  expect(await connection.executeStatement('SELECT ?, ?', [1, 'Maya'])).toEqual([[1, 'Maya']]);
});

it('finalizes a statement that fails', async () => {
  const connection = await createDeviceSqlite().openConnection();
  mockStatement.executeForRawResultAsync.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(connection.executeStatement('VACUUM', [])).rejects.toThrow('SQLITE_FULL');

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
