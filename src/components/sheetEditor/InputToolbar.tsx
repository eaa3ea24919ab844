import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import type { CellInputProps } from './cellInputProps';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

type InputToolbarProps = Omit<CellInputProps, 'cell'> & {
  suggestions: readonly { label: string; value: string }[];
};

/** The suggestions and actions above the system keyboard. */
export function InputToolbar({ input, suggestions, onComment }: InputToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.suggestions}
      >
        {suggestions.map(({ label, value }) => (
          <Chip key={value} label={label} onPress={() => input.changeText(value)} />
        ))}
      </ScrollView>
      <IconButton
        icon="chatbubble-outline"
        label="Comment"
        testID="key-comment"
        onPress={onComment}
      />
      <IconButton icon="arrow-down" label="Next" testID="key-next" onPress={input.moveToNextRow} />
      <Button label="Done" testID="key-done" style={styles.doneButton} onPress={input.submitText} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  suggestions: { gap: 6 },
  doneButton: { minHeight: sizes.touchTarget, marginLeft: spacing.xs },
});
