import type { ReactNode } from 'react';

import { formatCount } from '@/domain/format/formatQuantity';

import { useEditorContext } from './EditorContext';
import { Chip, type ChipProps } from '../ui/Chip';

function formatSummary(finishCount: number, lapCount: number): string {
  if (finishCount > 0) return `Results · ${formatCount(finishCount, 'finish', 'finishes')}`;
  return lapCount > 0 ? `Results · ${formatCount(lapCount, 'lap')}` : 'Results';
}

/** The results, collapsed to one row. */
export function ResultsButton(props: Pick<ChipProps, 'onPress' | 'style'>): ReactNode {
  const { finishResults, lapResults } = useEditorContext();
  const label = formatSummary(finishResults.length, lapResults.length);
  return <Chip label={label} size="large" icon="list" testID="show-results" {...props} />;
}
