import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DeletedSheetState } from '@/components/sheets/DeletedSheetState';
import { SheetTrends } from '@/components/trends/SheetTrends';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ColumnOverrides } from '@/database/trends/trendQueries';
import { useGoBack } from '@/hooks/useGoBack';
import { useGetTrendQuery } from '@/store/trends/trendsApi';

/** The optional `col` parameter is the key of the time column to chart. */
export function TrendsScreen(): ReactNode {
  const { sheetId, col } = useLocalSearchParams<{ sheetId: string; col?: string }>();
  const goBack = useGoBack(`/sheet/${sheetId}`);
  const [overrides, setOverrides] = useState<ColumnOverrides>(
    col ? { timeColumnKey: Number(col) } : {},
  );
  // While an opened row covers this screen, its edits must not each rebuild the chart.
  const isFocused = useIsFocused();
  const {
    data: trend,
    error,
    refetch,
  } = useGetTrendQuery({ sheetId, ...overrides }, { skip: !isFocused });

  function renderFallback(): ReactNode {
    if (error) return <ErrorState title="Could not load trends" error={error} onRetry={refetch} />;
    return trend === undefined ? <LoadingState /> : <DeletedSheetState />;
  }

  return (
    <Screen hasGlow edges={['top', 'left', 'right']} testID="trends">
      {trend && !error ? (
        <SheetTrends
          sheetId={sheetId}
          trend={trend}
          overrides={overrides}
          onChangeOverrides={setOverrides}
          onBack={goBack}
        />
      ) : (
        <>
          <ScreenHeader title="Trends" />
          {renderFallback()}
        </>
      )}
    </Screen>
  );
}
