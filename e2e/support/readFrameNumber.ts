import type { Locator } from '@playwright/test';

/**
 * Decodes the 16-bit number in the pixels of the frame that a `<video>` displays.
 * Resolves to null during a seek, so call it through `expect.poll`.
 */
export function readFrameNumber(videoLocator: Locator) {
  return videoLocator.evaluate((video: HTMLVideoElement) => {
    if (video.seeking || video.readyState < video.HAVE_CURRENT_DATA) return null;

    const context = new OffscreenCanvas(320, 180).getContext('2d')!;
    if (video.videoHeight > video.videoWidth) {
      context.translate(320, 0);
      context.rotate(Math.PI / 2);
    }
    context.drawImage(video, 0, 0);

    let frameNumber = 0;
    for (let bitIndex = 0; bitIndex < 16; bitIndex++) {
      const [red] = context.getImageData(20 * bitIndex + 10, 100, 1, 1).data;
      frameNumber = frameNumber * 2 + (red > 127 ? 1 : 0);
    }
    return frameNumber;
  });
}
