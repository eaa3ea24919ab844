import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { findUserMessage } from '@/domain/errors';
import type { Video } from '@/domain/video/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/store/toastSlice';
import { importVideo } from '@/store/videos/importVideo';

type VideoImport = {
  /** Shows the picker, imports the chosen video and opens it in the Marker Editor. */
  startImport(): Promise<void>;
  isImporting: boolean;
  /** The parsing progress in [0, 1], or null until the picker has supplied the file. */
  progress: number | null;
};

export function useImportVideo(): VideoImport {
  const { systemSettings, videoPicker } = useServices();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const [progress, setProgress] = useState<number | null>(null);

  async function confirmNormalSpeed(): Promise<boolean> {
    const choice = await dialogs.showChoice({
      title: 'Is this slow motion?',
      message:
        'Without access to your photos, Splitframe only gets a copy of slow motion whose speed changes, which cannot be timed. To use the original, allow Full Access to Photos in Settings and import it again.',
      choices: [
        { label: 'Open settings', value: 'settings' },
        { label: 'It’s normal speed', value: 'normalSpeed' },
      ],
    });
    if (choice === 'settings') await systemSettings.openAppSettings();
    return choice === 'normalSpeed';
  }

  function presentVideo(video: Video): void {
    if (navigation.isFocused()) return router.navigate(`/video/${video.id}`);
    // The user may be recording by now, so the import does not navigate.
    dispatch(showToast({ kind: 'success', message: `Imported “${video.title}”` }));
  }

  const [startImport, isImporting] = useExclusiveAction(async () => {
    setProgress(null);
    try {
      const picked = await videoPicker.pickVideo();
      if (!picked || (picked.mayBeRetimed && !(await confirmNormalSpeed()))) return;
      setProgress(0);
      presentVideo(await dispatch(importVideo(picked, setProgress)));
    } catch (error) {
      void dialogs.showAlert({
        title: 'Could not import this video',
        message: findUserMessage(error) ?? 'Check your free storage and try again.',
      });
    } finally {
      // The next launch clears the cache again.
      await videoPicker.clearCache().catch(() => undefined);
    }
  });

  return { startImport, isImporting, progress };
}
