import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { RadioRow } from '@/components/ui/RadioRow';
import { TextField } from '@/components/ui/TextField';
import { formatInteger } from '@/domain/format/formatQuantity';
import { getNameKey } from '@/domain/names';
import { spacing } from '@/theme';

const MAX_COUNT_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_COUNT = 40;

export type Choice = { label: string; isSelected?: boolean; onSelect(): unknown };
export type ChoiceList = { title: string; message?: string; choices: readonly Choice[] };

export function getSelectionLabel({ choices }: ChoiceList): string {
  return choices
    .filter((choice) => choice.isSelected)
    .map((choice) => choice.label)
    .join(' + ');
}

/** A single-choice panel for a list of any length. A long list has a search field. */
export function ChoicePanel({
  title,
  message,
  choices,
  onClose,
}: ChoiceList & { onClose(): void }): ReactNode {
  const [query, setQuery] = useState('');
  const queryKey = getNameKey(query);
  const matches = choices.filter(({ label }) => !queryKey || getNameKey(label).includes(queryKey));
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;

  const searchField = choices.length > MAX_COUNT_WITHOUT_SEARCH && (
    <TextField
      label="Search"
      isLabelHidden
      icon="search"
      placeholder="Search"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      testID="choice-search"
      onChangeText={setQuery}
    />
  );

  function renderNote(text: string): ReactNode {
    return (
      <AppText color="onSurfaceMuted" style={styles.note}>
        {text}
      </AppText>
    );
  }

  return (
    <BottomSheet title={title} footer={searchField} testID="choice-sheet" onClose={onClose}>
      {message ? renderNote(message) : null}
      {matches.length === 0 ? (
        renderNote('Nothing matches your search.')
      ) : (
        <ListGroup role="radiogroup">
          {matches.slice(0, MAX_VISIBLE_COUNT).map(({ label, isSelected, onSelect }, index) => (
            <RadioRow
              key={index}
              isSelected={isSelected ?? false}
              title={label}
              onPress={() => {
                onClose();
                onSelect();
              }}
            />
          ))}
        </ListGroup>
      )}
      {hiddenCount > 0 && renderNote(`Search to find ${formatInteger(hiddenCount)} more.`)}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.xs, marginBottom: spacing.md } });
