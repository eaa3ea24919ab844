import type { ReactNode } from 'react';

import type { Trend } from '@/database/trends/trendQueries';
import { useEditSheetMutation } from '@/store/sheets/sheetEditsApi';

import type { ChoiceList } from './ChoicePanel';
import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

type NoTimesStateProps = {
  sheetId: string;
  trend: Trend;
  onOpenList(list: ChoiceList): void;
  onBack(): void;
};

/** The state of a sheet that has no time column, or no times in the selected one. */
export function NoTimesState({ sheetId, trend, onOpenList, onBack }: NoTimesStateProps): ReactNode {
  const [editSheet] = useEditSheetMutation();

  function chooseTimeColumn(): void {
    onOpenList({
      title: 'Which column has times?',
      message: 'Its type changes to Time. No value is lost.',
      choices: trend.columns.map(({ key, title }) => ({
        label: title,
        onSelect: () =>
          editSheet({ sheetId, edit: { kind: 'setColumnType', col: key, type: 'time' } }),
      })),
    });
  }

  const backButton = (
    <Button label="Back to the sheet" variant="secondary" testID="back-to-sheet" onPress={onBack} />
  );

  if (trend.timeColumn) {
    return (
      <StateMessage
        icon="trending-up"
        title="No times yet"
        message={`Save results from a video or the stopwatch, or type times into “${trend.timeColumn.title}”. DNF, DNS and DQ are not charted.`}
      >
        {backButton}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="stopwatch"
      title="No time column"
      message="Trends charts a column of times, and this sheet has none yet."
    >
      <Button label="Choose a column" testID="choose-time-column" onPress={chooseTimeColumn} />
      {backButton}
    </StateMessage>
  );
}
