import {
  CustomSource,
  EncodedPacketSink,
  Input,
  type InputVideoTrack,
  MP4,
  QTFF,
  UnsupportedInputFormatError,
} from 'mediabunny';

import type { ClipExtension } from './clipPaths';
import { measureFps } from './frameRate';
import { InvalidClipError } from './InvalidClipError';
import { findCaptureFps, findFilmedAt } from './metadataTags';
import type { FrameTable } from './types';

const FRAMES_PER_BATCH = 2000;
const METADATA_ONLY = { metadataOnly: true };

export type RangeReader = {
  sizeBytes: number;
  /** Reads bytes [start, end). */
  readRange(start: number, end: number): Promise<Uint8Array>;
};

export type VideoMetadata = {
  frameTimestampsMs: FrameTable;
  /** Display size, after rotation. */
  width: number;
  height: number;
  /** The end of the last frame. */
  durationMs: number;
  /** The end of the longest track, which a player reports as the duration. */
  fileDurationMs: number;
  fps: number;
  captureFps: number | null;
  /** Epoch milliseconds, or null if the file has no plausible date. */
  filmedAt: number | null;
  extension: ClipExtension;
};

export type ReadMetadataOptions = {
  /** Receives a fraction in [0, 1] after each batch of frames. */
  onProgress?(progress: number): void;
  /** Return false while timers are suspended, to continue without yielding to the event loop. */
  canYield?(): boolean;
};

async function readFrameTimestamps(
  track: InputVideoTrack,
  durationSeconds: number,
  { onProgress, canYield = () => true }: ReadMetadataOptions,
): Promise<number[]> {
  const sink = new EncodedPacketSink(track);
  const timestampsMs: number[] = [];
  for (
    let packet = await sink.getFirstPacket(METADATA_ONLY);
    packet !== null;
    packet = await sink.getNextPacket(packet, METADATA_ONLY)
  ) {
    const { timestamp } = packet;
    // An edit list hides the frames before time 0.
    if (timestamp < 0) continue;
    timestampsMs.push(Math.round(timestamp * 1e6) / 1000);
    if (timestampsMs.length % FRAMES_PER_BATCH === 0) {
      onProgress?.(Math.min(1, timestamp / durationSeconds));
      if (canYield()) await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
  }
  // Packets are in decode order. A player displays one of the frames that share a timestamp.
  return Array.from(new Float64Array(timestampsMs).sort()).filter(
    (timestampMs, index, sorted) => index === 0 || timestampMs > sorted[index - 1],
  );
}

async function parseInput(input: Input, options: ReadMetadataOptions): Promise<VideoMetadata> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new InvalidClipError('noVideoTrack', 'file has no video track');

  const durationSeconds = await track.computeDuration(METADATA_ONLY);
  const frameTimestampsMs = await readFrameTimestamps(track, durationSeconds, options);
  if (frameTimestampsMs.length < 2) {
    throw new InvalidClipError('tooShort', `frame count ${frameTimestampsMs.length} is below 2`);
  }

  const tags = await input.getMetadataTags();
  const fileDurationSeconds = await input.computeDuration(undefined, METADATA_ONLY);
  return {
    frameTimestampsMs,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationMs: Math.round(durationSeconds * 1000),
    fileDurationMs: Math.round(fileDurationSeconds * 1000),
    fps: measureFps(frameTimestampsMs),
    captureFps: findCaptureFps(tags),
    filmedAt: findFilmedAt(tags),
    extension: (await input.getFormat()) === QTFF ? 'mov' : 'mp4',
  };
}

/**
 * Reads the index of an MP4 or MOV file, and none of its media data. Rejects with an
 * InvalidClipError if the content cannot be timed, and with the reader's error if a read fails.
 */
export async function readVideoMetadata(
  reader: RangeReader,
  options: ReadMetadataOptions = {},
): Promise<VideoMetadata> {
  if (reader.sizeBytes === 0) throw new InvalidClipError('empty', 'sizeBytes is 0');

  let hasReadFailed = false;
  const source = new CustomSource({
    getSize: () => reader.sizeBytes,
    read: (start, end) =>
      reader.readRange(start, end).catch((error: unknown) => {
        hasReadFailed = true;
        throw error;
      }),
  });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    return await parseInput(input, options);
  } catch (error) {
    if (hasReadFailed || error instanceof InvalidClipError) throw error;
    const reason = error instanceof UnsupportedInputFormatError ? 'unsupportedFormat' : 'damaged';
    throw new InvalidClipError(reason, `container parsing failed: ${error}`, { cause: error });
  } finally {
    input.dispose();
  }
}
