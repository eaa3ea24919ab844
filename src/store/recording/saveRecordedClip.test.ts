import { InvalidClipError } from '@/domain/video/InvalidClipError';
import { startTestApp } from '@dev/testing/startTestApp';

import { saveRecordedClip } from './saveRecordedClip';
import { startClipRecording } from './startClipRecording';

it.each([
  ['keeps', 'invalid/truncated-no-index.mp4', true],
  ['deletes', 'invalid/empty.mp4', false],
])('%s the rejected recording %s', async (_action, clipName, expectedToExist) => {
  const { services, store } = await startTestApp();
  services.camera.clipName = clipName;
  const recording = await store.dispatch(startClipRecording('clip'));
  recording.stopRecording();
  const clip = await recording.completion;

  await expect(store.dispatch(saveRecordedClip(clip))).rejects.toThrow(InvalidClipError);

  expect(services.files.filesByPath.has(clip.path)).toBe(expectedToExist);
});
