import { findCaptureFps, findFilmedAt } from './metadataTags';

describe('findCaptureFps', () => {
  it.each([
    ['a big-endian float', new Uint8Array([0x43, 0x70, 0, 0]), 240],
    ['a float inside a larger buffer', new Uint8Array([9, 0x42, 0xf0, 0, 0]).subarray(1), 120],
    ['decimal text', '240.000000', 240],
    ['other text', 'fast', null],
    ['zero', new Uint8Array(4), null],
    ['two bytes', new Uint8Array(2), null],
  ])('handles %s', (_description, value, expected) => {
    expect(findCaptureFps({ raw: { 'com.android.capture.fps': value } })).toBe(expected);
  });
});

describe('findFilmedAt', () => {
  it('prefers the date tag to the creation time', () => {
    const tags = { date: new Date(1_700_000_000_000), creationTime: new Date(1_800_000_000_000) };

    expect(findFilmedAt(tags)).toBe(1_700_000_000_000);
  });

  it('returns null for the date of an unset clock', () => {
    expect(findFilmedAt({ creationTime: new Date(0) })).toBeNull();
  });
});
