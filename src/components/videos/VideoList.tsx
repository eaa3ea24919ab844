import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  formatDayHeading,
  groupVideosByDay,
  type VideoListItem,
} from '@/domain/video/groupVideosByDay';
import type { VideoSummary } from '@/domain/video/types';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { sizes } from '@/theme';

import { SectionLabel } from '../ui/SectionLabel';

type Item = VideoListItem<VideoSummary>;
export type VideoListRef = FlashListRef<Item>;

type VideoListProps = {
  /** Ordered newest first. */
  videos: readonly VideoSummary[];
  renderVideo(video: VideoSummary): ReactNode;
  bottomInset: number;
  ref?: Ref<VideoListRef>;
};

function DayGroupedList({
  videos,
  renderVideo,
  bottomInset,
  todayStartMs,
  ref,
}: VideoListProps & { todayStartMs: number }): ReactNode {
  const items = useMemo(() => groupVideosByDay(videos), [videos]);
  return (
    <FlashList
      ref={ref}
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
      onScrollBeginDrag={() => Keyboard.dismiss()}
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
