export function waitForVideoEvent(
  video: HTMLVideoElement,
  eventName: 'loadedmetadata' | 'seeked',
): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(), { once: true });
    video.addEventListener('error', () => reject(new Error(video.error?.message)), { once: true });
  });
}

/** Runs `task` on a detached element that has loaded `uri`, then releases its decoder. */
export async function withVideoElement<Result>(
  uri: string,
  task: (video: HTMLVideoElement) => Promise<Result>,
): Promise<Result> {
  const video = document.createElement('video');
  video.muted = true;
  video.src = uri;
  try {
    await waitForVideoEvent(video, 'loadedmetadata');
    return await task(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
