import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { SaveStatus } from '@/database/results/updateVideoResults';
import { formatTime } from '@/domain/format/formatTime';
import type { VideoResultSource } from '@/domain/results/videoResults';
import { calculateLapResults } from '@/domain/timing/results';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type MenuItem, useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useUpdateMarkerMutation } from '@/store/markers/markersApi';
import { useGetSaveStatusQuery } from '@/store/results/resultsApi';
import { showErrorToast, showToast } from '@/store/toastSlice';

import { useOpenSheetPicker } from './SheetPickerProvider';
import { useSheetUpdate } from './useSheetUpdate';
import { openResultRow } from '../navigation/openResultRow';
import { Chip, type ChipProps } from '../ui/Chip';

const APPEARANCES = {
  unsaved: { label: 'Save to sheet', icon: 'grid-outline' },
  stale: { label: 'Update sheet', icon: 'sync' },
  saved: { label: 'Saved', icon: 'checkmark-circle', hasMenu: true },
} satisfies Record<string, ChipProps>;

/** In points at the default text size. A narrower window needs the space for the result tabs. */
const MIN_WINDOW_WIDTH_FOR_ICON = 340;

function hasFinish(markers: VideoResultSource['markers']): boolean {
  return markers.some(({ kind }) => kind === 'finish');
}

function getSaveState(saveStatus: SaveStatus | null | undefined): keyof typeof APPEARANCES {
  if (!saveStatus || saveStatus.linkedSheets.length === 0) return 'unsaved';
  return saveStatus.linkedSheets.some(({ isStale }) => isStale) ? 'stale' : 'saved';
}

/** Saves the video's results, updates their rows after a correction, or leads to those rows. */
export function SaveToSheetButton({ videoId }: { videoId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { showConfirmation, showMenu } = useDialogs();
  const { currentData: saveStatus, refetch } = useGetSaveStatusQuery(videoId);
  const [updateMarker] = useUpdateMarkerMutation();
  const updateSheets = useSheetUpdate(videoId);
  const openPicker = useOpenSheetPicker();
  const { width, fontScale } = useWindowDimensions();

  /** Resolves to true if the video has a finish, which the user may just have made from a lap. */
  async function ensureFinish({ markers, slowMotionFactor }: VideoResultSource): Promise<boolean> {
    if (hasFinish(markers)) return true;

    const lastLap = calculateLapResults(markers, slowMotionFactor).at(-1);
    if (!lastLap) {
      const step = markers.length === 0 ? 'Set the start and add a finish' : 'Add a finish';
      dispatch(showToast({ message: `${step} first. Each finish becomes a row.` }));
      return false;
    }
    const isConfirmed = await showConfirmation({
      title: 'Make the last lap the finish?',
      message: `A row needs a finish time. The last lap ends at ${formatTime(lastLap.elapsedMs)}.`,
      confirmLabel: 'Make finish',
    });
    if (!isConfirmed) return false;
    const markerId = lastLap.marker.id;
    return !(await updateMarker({ videoId, markerId, changes: { kind: 'finish' } })).error;
  }

  function showSheetsMenu({ linkedSheets }: SaveStatus): void {
    const sheetItems = linkedSheets.map((sheet): MenuItem => ({
      label: `Open ${sheet.sheetName}`,
      icon: 'grid-outline',
      onPress: () => openResultRow(sheet),
    }));
    showMenu({
      title: 'Saved results',
      items: [
        ...sheetItems,
        {
          label: 'Change event or columns',
          icon: 'options-outline',
          onPress: () => openPicker({ initialSheetId: linkedSheets[0].sheetId }),
        },
        {
          label: 'Save to another sheet',
          icon: 'add',
          onPress: () => openPicker({ initialSheetId: null }),
        },
      ],
    });
  }

  const [handlePress] = useExclusiveAction(async () => {
    const { data: latestStatus, error } = await refetch();
    if (!latestStatus) {
      dispatch(showErrorToast(error, 'The results could not be read. Try again.'));
      return;
    }
    const saveState = getSaveState(latestStatus);
    if (saveState === 'saved') showSheetsMenu(latestStatus);
    if (saveState === 'unsaved' && (await ensureFinish(latestStatus.source))) openPicker();
    if (saveState === 'stale') {
      await updateSheets(latestStatus, (writeStatus) => {
        // The sheet may be full, and the menu leads to it and to another one.
        if (writeStatus === 'failed') showSheetsMenu(latestStatus);
      });
    }
  });

  const displayedState = getSaveState(saveStatus);
  const appearance = APPEARANCES[displayedState];
  const hasUnsavedResults =
    displayedState === 'stale' ||
    (displayedState === 'unsaved' && hasFinish(saveStatus?.source.markers ?? []));
  return (
    <Chip
      {...appearance}
      icon={width / fontScale < MIN_WINDOW_WIDTH_FOR_ICON ? undefined : appearance.icon}
      isSelected={hasUnsavedResults}
      aria-selected={undefined}
      testID="save-to-sheet"
      style={styles.chip}
      onPress={() => handlePress()}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
