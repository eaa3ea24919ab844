import { File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createDeviceThumbnails } from './createDeviceThumbnails';

jest.mock('expo-video-thumbnails', () => ({
  getThumbnailAsync: jest.fn(async () => ({ uri: 'file:///cache/a.jpg' })),
}));

it('passes the integer time that the native modules require', async () => {
  const uri = await createDeviceThumbnails().createThumbnail('file:///a.mp4', 2016.5);

  expect(getThumbnailAsync).toHaveBeenCalledWith('file:///a.mp4', { time: 2017, quality: 0.4 });
  expect(uri).toBe('file:///cache/a.jpg');
});

it('deletes the images that were not moved', async () => {
  const image = new File(Paths.cache, 'VideoThumbnails/a.jpg');
  image.create({ intermediates: true });

  await createDeviceThumbnails().clearCache();

  expect(image.exists).toBe(false);
});
