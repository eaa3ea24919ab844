import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  type MetadataTags,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import type { RangeReader } from '@/domain/video/readVideoMetadata';

const DECODER_CONFIG = { codec: 'vp8', codedWidth: 1920, codedHeight: 1080 };

/** Returns an MP4 file that parses but does not play: its frames are zero bytes. */
export async function createSyntheticClip(timestampsMs: number[], tags: MetadataTags = {}) {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source);
  output.setMetadataTags(tags);
  await output.start();
  for (const [index, timestampMs] of timestampsMs.entries()) {
    const data = new Uint8Array(100 + (index % 7));
    const type = index % 30 === 0 ? 'key' : 'delta';
    await source.add(new EncodedPacket(data, type, timestampMs / 1000, 0.004), {
      decoderConfig: DECODER_CONFIG,
    });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

export function createTimestampsMs(frameCount: number, fps: number) {
  return Array.from({ length: frameCount }, (_value, index) => (index * 1000) / fps);
}

export function createRangeReader(bytes: Uint8Array): RangeReader {
  return {
    sizeBytes: bytes.length,
    readRange: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
  };
}
