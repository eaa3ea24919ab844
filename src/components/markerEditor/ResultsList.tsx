import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FinishResult, LapResult } from '@/domain/timing/results';
import { colors, spacing } from '@/theme';

import { EDIT_BUTTON_INSET } from './MarkerRow';
import { ResultRow } from './ResultRow';
import type { ResultColumn } from './resultRows';
import { StartRow } from './StartRow';
import { AppText } from '../ui/AppText';

type Result = FinishResult | LapResult;
type ResultsListProps = {
  results: Result[];
  focusedMarkerId: string | undefined;
  columns: ResultColumn[];
  emptyMessage: string;
};

const VISIBLE_CONTENT_POSITION = { disabled: true };

function getResultKey({ marker }: Result): string {
  return marker.id;
}

/** FlashList lays out every result on each of its renders, so all its props are memoized. */
export function ResultsList({
  results,
  focusedMarkerId,
  columns,
  emptyMessage,
}: ResultsListProps): ReactNode {
  const listRef = useRef<FlashListRef<Result>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const focusedIndex = results.findIndex(({ marker }) => marker.id === focusedMarkerId);

  useEffect(() => {
    if (!isLoaded || focusedIndex < 0) return;
    listRef.current?.scrollToIndex({ index: focusedIndex, viewPosition: 1 });
  }, [focusedIndex, isLoaded]);

  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const renderItem = useCallback(
    ({ item }: { item: Result }) => <ResultRow result={item} columns={columns} />,
    [columns],
  );
  const emptyState = useMemo(
    () => (
      <AppText variant="label" color="onSurfaceMuted" style={styles.emptyMessage}>
        {emptyMessage}
      </AppText>
    ),
    [emptyMessage],
  );

  return (
    <>
      {results.length > 0 && (
        <View aria-hidden style={styles.columnTitles}>
          {columns.map(({ title, minWidth }) => (
            <AppText
              key={title}
              variant="caption"
              color="onSurfaceMuted"
              maxFontSizeMultiplier={1.1}
              style={[styles.columnTitle, { minWidth }]}
            >
              {title}
            </AppText>
          ))}
        </View>
      )}
      <FlashList
        ref={listRef}
        testID="results-list"
        data={results}
        keyExtractor={getResultKey}
        renderItem={renderItem}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        onLoad={handleLoad}
        ListEmptyComponent={emptyState}
        ListFooterComponent={StartRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columnTitles: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: EDIT_BUTTON_INSET,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  columnTitle: { paddingLeft: spacing.xs, textAlign: 'right' },
  emptyMessage: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
