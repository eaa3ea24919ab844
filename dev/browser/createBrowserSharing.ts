import type { Sharing } from '@/services/Sharing';

/** Downloads the file instead of opening a share sheet. */
export function createBrowserSharing(): Sharing {
  return {
    async shareFile({ uri, fileName }) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileName;
      link.click();
    },
  };
}
