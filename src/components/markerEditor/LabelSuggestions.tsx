import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { listLabelSuggestions } from '@/domain/timing/labelSuggestions';
import type { Marker } from '@/domain/timing/types';
import { useListRecentLabelsQuery } from '@/store/markers/markersApi';
import { sizes, spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { Chip } from '../ui/Chip';

type LabelSuggestionsProps = { marker: Marker; query: string; onSelect(label: string): void };

export function LabelSuggestions({ marker, query, onSelect }: LabelSuggestionsProps): ReactNode {
  const { markers } = useEditorContext();
  const { data: recentLabels = [] } = useListRecentLabelsQuery();
  const labels = listLabelSuggestions(marker, markers, recentLabels, query);
  if (labels.length === 0) return null;

  return (
    <ScrollView
      horizontal
      aria-label="Recent names"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {labels.map((label) => (
        <Chip key={label} label={label} style={styles.chip} onPress={() => onSelect(label)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -sizes.screenMargin },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  chip: { maxWidth: 200 },
});
