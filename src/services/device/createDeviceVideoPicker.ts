import { File } from 'expo-file-system';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Asset, AssetUriVersion, MediaSubtype } from 'expo-media-library';
import { Platform } from 'react-native';

import { UserFacingError } from '@/domain/errors';

import type { PickedVideo, VideoPicker } from '../VideoPicker';
import { deleteCacheDirectory } from './deleteCacheDirectory';

const IOS_DISMISSAL_DURATION_MS = 600;

/** iOS returns the result while the picker is closing, when presenting a dialog would fail. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise<void>((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

async function launchPicker(): Promise<ImagePickerAsset | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'videos',
      // The other modes let iOS transcode the file.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    return assets?.[0] ?? null;
  } catch (error) {
    throw new UserFacingError(
      `launchImageLibraryAsync failed: ${error}`,
      'Your phone could not open this video. Check that it plays in your photo library and that you have free storage.',
      { cause: error },
    );
  }
}

async function copyOriginal(asset: Asset, destinationUri: string): Promise<void> {
  try {
    const originalUri = await asset.getUri({ version: AssetUriVersion.ORIGINAL });
    await new File(originalUri).copy(new File(destinationUri), { overwrite: true });
  } catch (error) {
    throw new UserFacingError(
      `copying the original of asset ${asset.id} failed: ${error}`,
      'Slow motion can only be timed from its original, which could not be loaded. It may be in iCloud: check your connection and free storage, then try again.',
      { cause: error },
    );
  }
}

/** Adds the photo library's date, and replaces a slow-motion render with the original. iOS only. */
async function resolveLibraryAsset(video: PickedVideo, assetId: string): Promise<PickedVideo> {
  const asset = new Asset(`ph://${assetId}`);
  // With limited access, the lookup rejects for an asset that the user has not shared.
  const subtypes = await asset.getMediaSubtypes().catch(() => null);
  if (!subtypes) return { ...video, mayBeRetimed: true };

  const filmedAt = await asset.getCreationTime();
  if (!subtypes.includes(MediaSubtype.HIGH_FRAME_RATE)) return { ...video, filmedAt };

  await copyOriginal(asset, video.uri);
  // The picker measured the duration of the render.
  return { ...video, filmedAt, playerDurationMs: null };
}

async function pickVideo(): Promise<PickedVideo | null> {
  // Android's picker needs no permission and returns the stored file.
  const isIos = Platform.OS === 'ios';
  const hasLibraryAccess = isIos && (await requestMediaLibraryPermissionsAsync()).granted;
  const pickerAsset = await launchPicker().finally(waitForDismissal);
  if (!pickerAsset) return null;

  const video: PickedVideo = {
    uri: pickerAsset.uri,
    fileName: pickerAsset.fileName ?? null,
    // Android reports 0 for a fragmented file without a duration in its header.
    playerDurationMs: pickerAsset.duration || null,
    filmedAt: null,
    mayBeRetimed: false,
  };
  return hasLibraryAccess && pickerAsset.assetId
    ? resolveLibraryAsset(video, pickerAsset.assetId)
    : { ...video, mayBeRetimed: isIos };
}

export function createDeviceVideoPicker(): VideoPicker {
  return { pickVideo, clearCache: () => deleteCacheDirectory('ImagePicker') };
}
