import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIDE_NAMES } from '@/domain/compare/pair';
import type { VideoSummary } from '@/domain/video/types';
import { useDialogs } from '@/hooks/useDialogs';
import { colors, radii, sizes, spacing } from '@/theme';

import { describeMissingStart, openStartEditor } from './startRequest';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { VideoCard } from '../videos/VideoCard';
import { VideoList } from '../videos/VideoList';

const BUTTON_LABELS_BY_SELECTION_COUNT = ['Choose two videos', 'Choose one more', 'Compare'];

function SelectionBadge({ sideName }: { sideName: string | undefined }): ReactNode {
  return (
    <View aria-hidden style={[styles.badge, sideName !== undefined && styles.selectedBadge]}>
      <AppText variant="labelStrong" color="onAccent">
        {sideName}
      </AppText>
    </View>
  );
}

type ComparePickerProps = { videos: readonly VideoSummary[]; initialVideoIds: readonly string[] };

export function ComparePicker({ videos, initialVideoIds }: ComparePickerProps): ReactNode {
  const { showConfirmation } = useDialogs();
  const [selectedIds, setSelectedIds] = useState(initialVideoIds);
  // A selected video can be deleted in the editor while this screen is mounted.
  const selectedVideos = selectedIds.flatMap((id) => videos.find((video) => video.id === id) ?? []);

  async function requestStart(video: VideoSummary): Promise<void> {
    const options = { ...describeMissingStart(video), confirmLabel: 'Set the start' };
    if (await showConfirmation(options)) openStartEditor(video);
  }

  /** A third video replaces B, so A can be compared with several others. */
  function toggleVideo(video: VideoSummary): void {
    const otherIds = selectedVideos.filter((other) => other !== video).map(({ id }) => id);
    if (selectedVideos.includes(video)) {
      setSelectedIds(otherIds);
      return;
    }
    setSelectedIds([...otherIds.slice(0, 1), video.id]);
    if (!video.hasStart) requestStart(video);
  }

  /** The comparison asks for each start that is still missing, and opens once both are set. */
  function openComparison(): void {
    const [firstVideoId, secondVideoId] = selectedVideos.map(({ id }) => id);
    router.navigate({ pathname: '/compare/play', params: { firstVideoId, secondVideoId } });
  }

  return (
    <>
      <VideoList
        videos={videos}
        bottomInset={spacing.sm}
        renderVideo={(video) => (
          <VideoCard
            video={video}
            isSelected={selectedVideos.includes(video)}
            badge={<SelectionBadge sideName={SIDE_NAMES[selectedVideos.indexOf(video)]} />}
            onPress={toggleVideo}
          />
        )}
      />
      <Button
        label={BUTTON_LABELS_BY_SELECTION_COUNT[selectedVideos.length]}
        disabled={selectedVideos.length < 2}
        testID="start-compare"
        style={styles.button}
        onPress={openComparison}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.onSurfaceMuted,
    pointerEvents: 'none',
  },
  selectedBadge: { borderColor: colors.accent, backgroundColor: colors.accent },
  button: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.md },
});
