import type { VideoPicker } from '@/services/VideoPicker';

import type { Faults } from '../Faults';
import { withVideoElement } from './withVideoElement';

function chooseFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'video/*';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** Resolves to null if the browser cannot play the file. */
async function findPlayerDurationMs(uri: string): Promise<number | null> {
  const seconds = await withVideoElement(uri, async (video) => video.duration).catch(() => NaN);
  return Number.isFinite(seconds) ? seconds * 1000 : null;
}

/** A file chooser stands in for the photo library. */
export function createBrowserVideoPicker(faults: Faults): VideoPicker {
  return {
    async pickVideo() {
      const file = await chooseFile();
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      return {
        uri,
        fileName: file.name,
        playerDurationMs: await findPlayerDurationMs(uri),
        filmedAt: null,
        mayBeRetimed: faults.isActive('photosDenied'),
      };
    },
    clearCache: async () => undefined,
  };
}
