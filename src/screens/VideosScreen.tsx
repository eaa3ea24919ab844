import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaleSheetReminder } from '@/components/sheetPicker/useStaleSheetReminder';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { TabScreen } from '@/components/ui/TabScreen';
import { TextField } from '@/components/ui/TextField';
import { DamagedClipsNotice } from '@/components/videos/DamagedClipsNotice';
import { FloatingRecordButton } from '@/components/videos/FloatingRecordButton';
import { ImportProgress } from '@/components/videos/ImportProgress';
import { NoVideosState } from '@/components/videos/NoVideosState';
import { useImportVideo } from '@/components/videos/useImportVideo';
import { useVideoList } from '@/components/videos/useVideoList';
import { VideoSearchResults } from '@/components/videos/VideoSearchResults';
import { VideoShortcuts } from '@/components/videos/VideoShortcuts';
import { useBackButton } from '@/hooks/useBackButton';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { sizes, spacing } from '@/theme';

export function VideosScreen(): ReactNode {
  const isFocused = useIsFocused();
  const { stateStyle } = useTabBarLayout();
  const { data: videos, error, refetch } = useVideoList();
  const { startImport, isImporting, progress } = useImportVideo();
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const hasVideos = videos !== undefined && videos.length > 0;
  const isSearching = query !== null;
  if (isSearching && videos?.length === 0) setQuery(null);
  useBackButton(() => setQuery(null), isSearching && isFocused);
  useStaleSheetReminder();

  function renderContent(): ReactNode {
    if (error)
      return (
        <ErrorState
          title="Could not load videos"
          error={error}
          onRetry={refetch}
          style={stateStyle}
        />
      );
    if (!videos) return <LoadingState />;
    if (!hasVideos) return <NoVideosState onImport={startImport} />;
    return <VideoSearchResults videos={videos} query={query ?? ''} />;
  }

  const searchButton = (
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      label={isSearching ? 'Close search' : 'Search'}
      variant="filled"
      testID="toggle-video-search"
      onPress={() => setQuery(isSearching ? null : '')}
    />
  );

  return (
    <TabScreen title="Videos" action={hasVideos && searchButton}>
      <View style={styles.toolbar}>
        {isSearching && (
          <TextField
            label="Search videos"
            isLabelHidden
            icon="search"
            placeholder="Video or athlete name"
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
          />
        )}
        {hasVideos && !isSearching && <VideoShortcuts onImport={startImport} />}
        {isImporting && <ImportProgress progress={progress} />}
        <DamagedClipsNotice />
      </View>
      {renderContent()}
      {!isSearching && <FloatingRecordButton />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
});
