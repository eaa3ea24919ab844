import type { Recorder, RecordingFinishedReason } from 'react-native-vision-camera';

import { startNativeRecorder } from './startNativeRecorder';

function startRecorder(nativeStart: Promise<void> = Promise.resolve()) {
  const recorder = {
    startRecording: jest.fn<Promise<void>, Parameters<Recorder['startRecording']>>(
      () => nativeStart,
    ),
    stopRecording: jest.fn(async () => {}),
  };
  const pendingRecording = startNativeRecorder(recorder);
  const [onFinished, onError] = recorder.startRecording.mock.calls[0];
  const emitFinish = (reason: RecordingFinishedReason) => onFinished('/clip.mov', reason);
  return { recorder, pendingRecording, emitFinish, emitError: onError };
}

it('ends as stopped after a stop request', async () => {
  const { pendingRecording, emitFinish } = startRecorder();
  const recording = await pendingRecording;

  recording.stopRecording();
  emitFinish('stopped');

  expect(await recording.completion).toBe('stopped');
});

it.each([
  ['stopped', 'interrupted'],
  ['max-file-size-reached', 'storageFull'],
] as const)('maps an unrequested finish of %s to %s', async (nativeReason, expected) => {
  const { pendingRecording, emitFinish } = startRecorder();
  const recording = await pendingRecording;

  emitFinish(nativeReason);

  expect(await recording.completion).toBe(expected);
});

it('ends as interrupted after a recording error', async () => {
  const { pendingRecording, emitError } = startRecorder();
  const recording = await pendingRecording;

  emitError(new Error('AVErrorSessionWasInterrupted'));

  expect(await recording.completion).toBe('interrupted');
});

it('sends one native stop for two requests', async () => {
  const { recorder, pendingRecording } = startRecorder();
  const recording = await pendingRecording;

  recording.stopRecording();
  recording.stopRecording();

  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
});

it('ends as interrupted if a stop is not confirmed within 20 s', async () => {
  const recording = await startRecorder().pendingRecording;

  recording.stopRecording();
  jest.advanceTimersByTime(20_000);

  expect(await recording.completion).toBe('interrupted');
});

it('does not time out a recording that has started', async () => {
  const { recorder, pendingRecording } = startRecorder();
  await pendingRecording;

  jest.advanceTimersByTime(600_000);

  expect(recorder.stopRecording).not.toHaveBeenCalled();
});

it('rejects if the native start fails', async () => {
  const cause = new Error('VideoOutput is not yet connected');

  await expect(startRecorder(Promise.reject(cause)).pendingRecording).rejects.toMatchObject({
    cause,
  });
});

it('rejects if the recording is finalized before its start', async () => {
  const { pendingRecording, emitFinish } = startRecorder(new Promise(() => {}));

  emitFinish('stopped');

  await expect(pendingRecording).rejects.toThrow('ended before its start');
});

it('stops a recorder that does not start within 10 s', async () => {
  const { recorder, pendingRecording } = startRecorder(new Promise(() => {}));

  jest.advanceTimersByTime(10_000);

  await expect(pendingRecording).rejects.toThrow('did not start within 10 s');
  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
});
