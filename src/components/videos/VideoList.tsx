import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayHeading } from '@/domain/format/formatDate';
import { groupVideosByDay } from '@/domain/video/groupVideosByDay';
import type { VideoSummary } from '@/domain/video/types';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { sizes } from '@/theme';

import { SectionLabel } from '../ui/SectionLabel';

type VideoListProps = {
  /** Ordered newest first. */
  videos: readonly VideoSummary[];
  renderVideo(video: VideoSummary): ReactNode;
  bottomInset: number;
};

function DayGroupedList({
  videos,
  renderVideo,
  bottomInset,
  todayStartMs,
}: VideoListProps & { todayStartMs: number }): ReactNode {
  const items = useMemo(() => groupVideosByDay(videos), [videos]);
  return (
    <FlashList
      testID="video-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'day' ? (
          <SectionLabel style={styles.heading}>
            {formatDayHeading(item.dayStartMs, todayStartMs)}
          </SectionLabel>
        ) : (
          <View style={styles.row}>{renderVideo(item.video)}</View>
        )
      }
      // Anchoring would leave a new video above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom: bottomInset }}
    />
  );
}

/** A virtualized list under day headings. It remounts when the date or the time zone changes. */
export function VideoList(props: VideoListProps): ReactNode {
  const todayStartMs = useTodayStartMs();
  return <DayGroupedList key={todayStartMs} todayStartMs={todayStartMs} {...props} />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: 10 },
  row: { paddingBottom: 10 },
});
