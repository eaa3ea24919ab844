import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import type { ColumnOverrides, Trend } from '@/database/trends/trendQueries';
import { createTrendView, DEFAULT_TREND_FILTER } from '@/domain/trends/trendView';
import { useDialogs } from '@/hooks/useDialogs';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';

import { type ChoiceList, ChoicePanel, getSelectionLabel } from './ChoicePanel';
import { createColumnChoices } from './columnChoices';
import { createFilterChoices } from './filterChoices';
import { NoTimesState } from './NoTimesState';
import { TrendFilters } from './TrendFilters';
import { TrendResults } from './TrendResults';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage } from '../ui/StateMessage';

type SheetTrendsProps = {
  sheetId: string;
  trend: Trend;
  overrides: ColumnOverrides;
  onChangeOverrides(overrides: ColumnOverrides): void;
  onBack(): void;
};

/** The header, filters and results of a loaded sheet. */
export function SheetTrends({
  sheetId,
  trend,
  overrides,
  onChangeOverrides,
  onBack,
}: SheetTrendsProps): ReactNode {
  const { sheetName, timeColumn, points } = trend;
  const dialogs = useDialogs();
  const nowMs = useTodayStartMs();
  const [filter, setFilter] = useState(DEFAULT_TREND_FILTER);
  const [openList, setOpenList] = useState<ChoiceList | null>(null);
  const view = useMemo(() => createTrendView(points, filter, nowMs), [points, filter, nowMs]);
  const filterLists = createFilterChoices(view, setFilter);

  function showOptions(): void {
    const columnLists = createColumnChoices(trend, overrides, onChangeOverrides);
    dialogs.showMenu({
      title: 'Chart options',
      items: [filterLists.periodDays, ...columnLists].map((list) => ({
        label: list.title,
        description: getSelectionLabel(list),
        onPress: () => setOpenList(list),
      })),
    });
  }

  function renderBody(): ReactNode {
    if (!timeColumn || points.length === 0) {
      return (
        <NoTimesState sheetId={sheetId} trend={trend} onOpenList={setOpenList} onBack={onBack} />
      );
    }
    if (view.points.length === 0) {
      return (
        <StateMessage
          icon="funnel"
          title="No times match"
          message="This event has no times with these filters."
        >
          <Button
            label="Clear filters"
            testID="clear-trend-filters"
            onPress={() => setFilter({ ...DEFAULT_TREND_FILTER, event: view.filter.event })}
          />
        </StateMessage>
      );
    }
    return (
      <TrendResults
        view={view}
        onOpen={({ row }) => router.navigate(`/sheet/${sheetId}?row=${row}&col=${timeColumn.key}`)}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title="Trends"
        subtitle={timeColumn ? `${timeColumn.title} · ${sheetName}` : sheetName}
        onBack={onBack}
      >
        {timeColumn && (
          <IconButton
            icon="options-outline"
            label="Chart options"
            testID="trend-options"
            onPress={showOptions}
          />
        )}
      </ScreenHeader>
      <TrendFilters view={view} lists={filterLists} onOpenList={setOpenList} />
      {renderBody()}
      {openList && (
        <Overlay>
          <ChoicePanel {...openList} onClose={() => setOpenList(null)} />
        </Overlay>
      )}
    </>
  );
}
