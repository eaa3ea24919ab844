import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Find } from './useFind';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function FindBar({ find }: { find: Find }): ReactNode {
  const hasMatches = Boolean(find.matches?.length);
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Close find" onPress={() => find.setText(null)} />
      <TextField
        label="Find in sheet"
        isLabelHidden
        placeholder="Find in sheet"
        testID="find-input"
        value={find.text ?? ''}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={styles.field}
        trailing={
          <AppText variant="caption" color="onSurfaceMuted" aria-live="polite">
            {find.statusText}
          </AppText>
        }
        onChangeText={find.setText}
      />
      <IconButton
        icon="chevron-up"
        label="Previous match"
        disabled={!hasMatches}
        onPress={() => find.stepMatch(-1)}
      />
      <IconButton
        icon="chevron-down"
        label="Next match"
        disabled={!hasMatches}
        onPress={() => find.stepMatch(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  field: { flex: 1 },
});
