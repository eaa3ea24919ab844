import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TrendView } from '@/domain/trends/trendView';
import { sizes, spacing } from '@/theme';

import { type ChoiceList, getSelectionLabel } from './ChoicePanel';
import type { FilterChoices } from './filterChoices';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

/** With more athletes than this, one chip opens a searchable list of them. */
const MAX_ATHLETE_CHIP_COUNT = 8;

function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

type TrendFiltersProps = {
  view: TrendView;
  lists: FilterChoices;
  onOpenList(list: ChoiceList): void;
};

/** Shows a chip for each part of the filter that makes a difference in this sheet. */
export function TrendFilters({ view, lists, onOpenList }: TrendFiltersProps): ReactNode {
  const { filter, events, athletes, sources } = view;
  const hasAthleteList = athletes.length > MAX_ATHLETE_CHIP_COUNT;

  function renderMenuChip(key: keyof FilterChoices, icon: IconName): ReactNode {
    const label = getSelectionLabel(lists[key]);
    return (
      <Chip
        label={label}
        aria-label={`${lists[key].title}, ${label}`}
        icon={icon}
        hasMenu
        isSelected={key !== 'event' && filter[key] !== null}
        style={styles.chip}
        testID={`trend-filter-${key}`}
        onPress={() => onOpenList(lists[key])}
      />
    );
  }

  return (
    <View>
      <ChipRow>
        {events.some((event) => event !== '') && renderMenuChip('event', 'flag-outline')}
        {hasAthleteList && renderMenuChip('athlete', 'person-outline')}
        {sources.length > 1 && renderMenuChip('source', 'stopwatch-outline')}
        {filter.periodDays !== null && renderMenuChip('periodDays', 'calendar-outline')}
      </ChipRow>
      {athletes.length > 1 && !hasAthleteList && (
        <ChipRow>
          {lists.athlete.choices.map(({ label, isSelected, onSelect }, index) => (
            <Chip
              key={index}
              label={label}
              isSelected={isSelected}
              style={styles.chip}
              testID="trend-athlete"
              onPress={onSelect}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  chip: { maxWidth: 200 },
});
