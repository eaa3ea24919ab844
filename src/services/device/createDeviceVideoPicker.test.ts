import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { createDeviceVideoPicker } from './createDeviceVideoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: jest.fn(),
  AssetUriVersion: { ORIGINAL: 'original' },
  MediaSubtype: { HIGH_FRAME_RATE: 'highFrameRate' },
}));

const launchPicker = launchImageLibraryAsync as jest.Mock;
const requestPermission = requestMediaLibraryPermissionsAsync as jest.Mock;
const libraryAsset = {
  getMediaSubtypes: jest.fn(),
  getCreationTime: async () => 1_700_000_000_000,
  getUri: jest.fn(),
};
const pickedFile = new File(Paths.cache, 'ImagePicker/picked.mov');
const originalFile = new File(Paths.document, 'photos/original.mov');
const picker = createDeviceVideoPicker();

async function writeFile(file: File, text: string) {
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
}

async function pickVideo() {
  const [video] = await Promise.all([picker.pickVideo(), jest.runAllTimersAsync()]);
  return video;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await writeFile(pickedFile, 'picked');
  await writeFile(originalFile, 'original');
  launchPicker.mockResolvedValue({
    assets: [{ uri: pickedFile.uri, fileName: 'IMG_1.MOV', duration: 4000, assetId: 'A/L0/001' }],
  });
  requestPermission.mockResolvedValue({ granted: true });
  jest.mocked(Asset).mockImplementation(() => libraryAsset as unknown as Asset);
  libraryAsset.getMediaSubtypes.mockResolvedValue([]);
  libraryAsset.getUri.mockResolvedValue(originalFile.uri);
});

it('requests the representation that needs no transcoding', async () => {
  await pickVideo();

  expect(launchPicker).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'videos', preferredAssetRepresentationMode: 'current' }),
  );
});

it('returns null if the user cancels', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickVideo()).toBeNull();
});

it('converts a native failure to a UserFacingError', async () => {
  launchPicker.mockRejectedValue(new Error('Failed to read picked video'));

  await expect(pickVideo()).rejects.toMatchObject({
    userMessage: expect.stringContaining('could not open this video'),
  });
});

it('deletes the cache directory of the picker', async () => {
  await picker.clearCache();

  expect(new Directory(Paths.cache, 'ImagePicker').exists).toBe(false);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('returns the picked file without requesting a permission', async () => {
    expect(await pickVideo()).toEqual({
      uri: pickedFile.uri,
      fileName: 'IMG_1.MOV',
      playerDurationMs: 4000,
      filmedAt: null,
      mayBeRetimed: false,
    });
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('treats a duration of 0 as unknown', async () => {
    launchPicker.mockResolvedValue({ assets: [{ uri: pickedFile.uri, duration: 0 }] });

    expect(await pickVideo()).toMatchObject({ playerDurationMs: null });
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('resolves only after the picker has closed', async () => {
    const onResolved = jest.fn();
    void picker.pickVideo().then(onResolved);

    await jest.advanceTimersByTimeAsync(599);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalled();
  });

  it('returns the date of the library asset', async () => {
    expect(await pickVideo()).toMatchObject({ filmedAt: 1_700_000_000_000 });
    expect(Asset).toHaveBeenCalledWith('ph://A/L0/001');
  });

  it('keeps the picked file of a normal-speed clip', async () => {
    expect(await pickVideo()).toMatchObject({ playerDurationMs: 4000, mayBeRetimed: false });
    expect(await pickedFile.text()).toBe('picked');
  });

  it('replaces a slow-motion render with a copy of the original', async () => {
    libraryAsset.getMediaSubtypes.mockResolvedValue(['highFrameRate']);

    const video = await pickVideo();

    expect(libraryAsset.getUri).toHaveBeenCalledWith({ version: 'original' });
    expect(video).toMatchObject({ uri: pickedFile.uri, playerDurationMs: null });
    expect(await pickedFile.text()).toBe('original');
    expect(originalFile.exists).toBe(true);
  });

  it('rejects slow motion whose original is unavailable', async () => {
    libraryAsset.getMediaSubtypes.mockResolvedValue(['highFrameRate']);
    libraryAsset.getUri.mockRejectedValue(new Error('Missing AVAsset for video'));

    await expect(pickVideo()).rejects.toMatchObject({
      userMessage: expect.stringContaining('can only be timed from its original'),
    });
  });

  it('sets mayBeRetimed if access is denied', async () => {
    requestPermission.mockResolvedValue({ granted: false });

    expect(await pickVideo()).toMatchObject({ mayBeRetimed: true });
  });

  it('sets mayBeRetimed if limited access omits the asset', async () => {
    libraryAsset.getMediaSubtypes.mockRejectedValue(new Error('Asset not found'));

    expect(await pickVideo()).toMatchObject({ mayBeRetimed: true });
  });
});
