import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { summarizePoints } from '@/domain/trends/statistics';
import type { TrendView } from '@/domain/trends/trendView';
import type { TrendPoint } from '@/domain/trends/types';
import { sizes, spacing } from '@/theme';

import { BestTimesTable } from './BestTimesTable';
import { TrendCard } from './TrendCard';
import { TrendStats } from './TrendStats';

type TrendResultsProps = {
  /** Must have at least one point. */
  view: TrendView;
  onOpen(point: TrendPoint): void;
};

export function TrendResults({ view, onOpen }: TrendResultsProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const summary = useMemo(() => summarizePoints(view.points), [view.points]);
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <TrendCard view={view} summary={summary} onOpen={onOpen} />
      <TrendStats summary={summary} />
      <BestTimesTable view={view} onOpen={onOpen} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
});
