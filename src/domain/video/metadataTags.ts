import type { MetadataTags } from 'mediabunny';

const CAPTURE_FPS_TAG = 'com.android.capture.fps';
/** Cameras without a set clock, and muxers without a date, write 1904, 1970 or 2000. */
const MIN_FILMED_AT_MS = Date.UTC(2001, 0, 1);

function parseFloatTag(value: unknown): number {
  if (typeof value === 'string') return Number(value);
  const isFloat32 = ArrayBuffer.isView(value) && value.byteLength === 4;
  return isFloat32 ? new DataView(value.buffer, value.byteOffset).getFloat32(0) : NaN;
}

/** Reads Android's capture rate: a big-endian float from a phone, or text after remuxing. */
export function findCaptureFps(tags: MetadataTags): number | null {
  const captureFps = parseFloatTag(tags.raw?.[CAPTURE_FPS_TAG]);
  return Number.isFinite(captureFps) && captureFps > 0 ? captureFps : null;
}

/** Prefers the date tag, because an export rewrites the container's creation time. */
export function findFilmedAt(tags: MetadataTags): number | null {
  const filmedAt = (tags.date ?? tags.creationTime)?.getTime();
  return filmedAt !== undefined && filmedAt >= MIN_FILMED_AT_MS ? filmedAt : null;
}
