import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileStorage } from './createDeviceFileStorage';

// jest-expo replaces the native module with the in-memory mock that expo-file-system ships.
const files = createDeviceFileStorage();
const PATH = 'media/clips/a.mp4';

beforeEach(() => files.appendBytes(PATH, new Uint8Array([1, 2, 3])));
afterEach(() => new Directory(Paths.document, 'media').delete());

async function createCacheFile() {
  const file = new File(Paths.cache, 'source.mp4');
  await file.write(new Uint8Array([7, 8]));
  return file;
}

it('reads a range across appended bytes', async () => {
  await files.appendBytes(PATH, new Uint8Array([4, 5]));

  expect([...(await files.readRange(PATH, 1, 4))]).toEqual([2, 3, 4]);
});

it('lists files by storage path and omits subdirectories', async () => {
  new Directory(Paths.document, 'media/clips/nested').create();

  expect(await files.listFiles('media/clips')).toMatchObject([{ path: PATH, sizeBytes: 3 }]);
});

it('lists a missing directory as empty', async () => {
  expect(await files.listFiles('media/missing')).toEqual([]);
});

it('moves a file into a new directory', async () => {
  await files.moveFile(PATH, 'media/damaged/a.mp4');

  expect(await files.getSizeBytes(PATH)).toBeNull();
  expect(await files.getSizeBytes('media/damaged/a.mp4')).toBe(3);
});

it.each([
  ['copyFromUri', true],
  ['moveFromUri', false],
] as const)('%s replaces the destination (source exists: %s)', async (method, expected) => {
  const source = await createCacheFile();

  await files[method](source.uri, PATH);

  expect(await files.getSizeBytes(PATH)).toBe(2);
  expect(source.exists).toBe(expected);
});

it('deletes a file idempotently', async () => {
  await files.deleteFile(PATH);
  await files.deleteFile(PATH);

  expect(await files.getSizeBytes(PATH)).toBeNull();
});
