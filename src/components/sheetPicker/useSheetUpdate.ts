import type { SaveStatus } from '@/database/results/updateVideoResults';
import { describeSheets } from '@/domain/results/describeWrite';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useUpdateVideoResultsMutation } from '@/store/results/resultsApi';

import { createLapOwnerMenu } from './createLapOwnerMenu';
import { useResultWrite, type WriteStatus } from './useResultWrite';

/** `onSettled` is not called if the user dismisses a question that precedes the write. */
type SheetUpdate = (
  saveStatus: SaveStatus,
  onSettled: (writeStatus: WriteStatus) => void,
) => Promise<void>;

/** Returns a function that updates the video's stale rows, after any question that this needs. */
export function useSheetUpdate(videoId: string): SheetUpdate {
  const { showConfirmation, showMenu } = useDialogs();
  const performWrite = useResultWrite();
  const [updateResults] = useUpdateVideoResultsMutation();

  const [writeUpdate] = useExclusiveAction(
    async (onSettled: (writeStatus: WriteStatus) => void, lapOwnerId?: string) =>
      onSettled(
        await performWrite((resolution) => updateResults({ videoId, lapOwnerId, resolution })),
      ),
  );

  return async ({ source, linkedSheets }, onSettled) => {
    if (linkedSheets.some((sheet) => sheet.requiresLapOwner)) {
      showMenu(createLapOwnerMenu(source, (lapOwnerId) => writeUpdate(onSettled, lapOwnerId)));
      return;
    }
    const isConfirmed =
      source.markers.some(({ kind }) => kind === 'finish') ||
      (await showConfirmation({
        title: 'Delete the saved rows?',
        message: `This video has no finishes now, so its rows will be deleted from ${describeSheets(linkedSheets)}.`,
        confirmLabel: 'Delete rows',
        isDestructive: true,
      }));
    if (isConfirmed) await writeUpdate(onSettled);
  };
}
