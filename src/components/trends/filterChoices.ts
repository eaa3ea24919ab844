import type { TrendFilter, TrendView } from '@/domain/trends/trendView';

import type { Choice, ChoiceList } from './ChoicePanel';
import { getAthleteLabel, getEventLabel, SOURCE_LABELS } from './trendLabels';

const PERIODS_DAYS = [null, 30, 90, 365];

export type FilterChoices = Record<keyof TrendFilter, ChoiceList>;

/** Returns the choices of each part of the filter. */
export function createFilterChoices(
  { filter, events, athletes, sources }: TrendView,
  onChange: (filter: TrendFilter) => void,
): FilterChoices {
  function createChoices<Key extends keyof TrendFilter, Value extends TrendFilter[Key]>(
    key: Key,
    values: readonly Value[],
    getLabel: (value: Value) => string,
  ): Choice[] {
    return values.map((value) => ({
      label: getLabel(value),
      isSelected: value === filter[key],
      onSelect: () => onChange({ ...filter, [key]: value }),
    }));
  }

  return {
    event: { title: 'Event', choices: createChoices('event', events, getEventLabel) },
    athlete: {
      title: 'Athlete',
      choices: createChoices('athlete', [null, ...athletes], (athlete) =>
        athlete === null ? 'Everyone' : getAthleteLabel(athlete),
      ),
    },
    source: {
      title: 'Timing',
      message: 'Manual times run about 0.2 to 0.3 s faster than video times.',
      choices: createChoices('source', [null, ...sources], (source) =>
        source === null ? 'All timing' : SOURCE_LABELS[source],
      ),
    },
    periodDays: {
      title: 'Dates',
      choices: createChoices('periodDays', PERIODS_DAYS, (dayCount) =>
        dayCount === null ? 'All dates' : `Last ${dayCount} days`,
      ),
    },
  };
}
