import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import {
  createRangeReader,
  createSyntheticClip,
  createTimestampsMs,
} from '@dev/testing/videos/createSyntheticClip';
import { getClipPath } from '@dev/testing/videos/getClipPath';
import { NUMBERED_CLIP_NAMES, readClipReference } from '@dev/testing/videos/numberedClips';

import { InvalidClipError } from './InvalidClipError';
import { readVideoMetadata } from './readVideoMetadata';

function readClipBytes(clipName: string) {
  return readFileSync(getClipPath(clipName));
}

function readClipMetadata(clipName: string) {
  return readVideoMetadata(createRangeReader(readClipBytes(clipName)));
}

it.each(NUMBERED_CLIP_NAMES)('returns the timestamps of ffprobe for %s', async (clipName) => {
  const metadata = await readClipMetadata(clipName);

  expect(metadata.frameTimestampsMs).toEqual(readClipReference(clipName).timestampsMs);
});

it.each([
  ['constant-60fps.mp4', { width: 320, height: 180, durationMs: 4000, fps: 60, captureFps: null }],
  ['constant-240fps.mp4', { fps: 240, extension: 'mp4', filmedAt: null }],
  ['dropped-frames.mp4', { fps: 60 }],
  ['fragmented.mov', { extension: 'mov', durationMs: 4033 }],
  ['ntsc.mp4', { fps: 29.97 }],
  ['rotated.mp4', { width: 180, height: 320 }],
  ['slow-motion-8x.mp4', { fps: 30, captureFps: 240 }],
  ['tagged-normal-speed.mp4', { fps: 60, captureFps: 60 }],
  ['trimmed.mp4', { durationMs: 2650 }],
])('describes %s as %j', async (clipName, expected) => {
  expect(await readClipMetadata(`numbered/${clipName}`)).toMatchObject(expected);
});

it('reads the filming date', async () => {
  const bytes = await createSyntheticClip([0, 20], { creationTime: new Date(1_780_000_000_000) });

  expect((await readVideoMetadata(createRangeReader(bytes))).filmedAt).toBe(1_780_000_000_000);
});

it('reads no media data', async () => {
  const bytes = readClipBytes('race/sprint-100m-50fps.mp4');
  const mediaBoxStart = bytes.indexOf('mdat') - 4;
  const mediaBoxEnd = mediaBoxStart + bytes.readUInt32BE(mediaBoxStart);
  const maxHeaderEnd = mediaBoxStart + 16;
  const reader = createRangeReader(bytes);
  const readRange = jest.spyOn(reader, 'readRange');

  await readVideoMetadata(reader);

  expect(
    readRange.mock.calls.filter(([start, end]) => start < mediaBoxEnd && end > maxHeaderEnd),
  ).toEqual([]);
});

describe('a long clip', () => {
  async function createLongClipReader() {
    return createRangeReader(await createSyntheticClip(createTimestampsMs(5000, 250)));
  }

  it('waits for the event loop after each batch of frames', async () => {
    const reader = await createLongClipReader();
    const events: string[] = [];
    function onProgress() {
      events.push('batch');
      setTimeout(() => events.push('timer'), 0);
    }

    await Promise.all([readVideoMetadata(reader, { onProgress }), jest.runAllTimersAsync()]);

    expect(events).toEqual(['batch', 'timer', 'batch', 'timer']);
  });

  it('reports progress and needs no timer if canYield returns false', async () => {
    const onProgress = jest.fn();

    await readVideoMetadata(await createLongClipReader(), { onProgress, canYield: () => false });

    expect(onProgress.mock.calls).toEqual([[expect.closeTo(0.4)], [expect.closeTo(0.8)]]);
  });
});

describe('invalid input', () => {
  it.each([
    ['empty.mp4', 'empty'],
    ['audio-only.mp4', 'noVideoTrack'],
    ['truncated-no-index.mp4', 'damaged'],
  ])('rejects %s with reason %s', async (clipName, reason) => {
    await expect(readClipMetadata(`invalid/${clipName}`)).rejects.toMatchObject({ reason });
  });

  it('rejects a file in another format', async () => {
    await expect(readClipMetadata('numbered/ntsc.json')).rejects.toMatchObject({
      reason: 'unsupportedFormat',
    });
  });

  it('rejects a clip with one frame', async () => {
    const reader = createRangeReader(await createSyntheticClip([0]));

    await expect(readVideoMetadata(reader)).rejects.toMatchObject({ reason: 'tooShort' });
  });

  it('rethrows the error of a failed read', async () => {
    const error = new Error('EIO');
    const reader = { sizeBytes: 1000, readRange: () => Promise.reject(error) };

    await expect(readVideoMetadata(reader)).rejects.toBe(error);
  });

  it('returns a consistent frame table or an InvalidClipError for any truncation', async () => {
    const clipNames = fc.constantFrom(...NUMBERED_CLIP_NAMES);
    const percentages = fc.integer({ min: 0, max: 99 });
    await fc.assert(
      fc.asyncProperty(clipNames, percentages, async (clipName, percentage) => {
        const bytes = readClipBytes(clipName);
        const reader = createRangeReader(bytes.subarray(0, (bytes.length * percentage) / 100));

        const result = await readVideoMetadata(reader).catch((error: InvalidClipError) => error);

        if (result instanceof InvalidClipError) return;
        expect(result.fps).toBeGreaterThan(0);
        expect(result.durationMs).toBeGreaterThan(Math.max(...result.frameTimestampsMs));
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
