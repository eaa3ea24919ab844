import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_TYPES } from '@/domain/sheets/types';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { spacing } from '@/theme';

import type { CellInputProps } from './cellInputProps';
import { DateInput } from './DateInput';
import { EditorPanel } from './EditorPanel';
import { PlainTextInput } from './PlainTextInput';
import { TimeInput } from './TimeInput';
import { COLUMN_TYPE_LABELS } from '../sheetGrid/columnTypes';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';

const INPUT_COMPONENTS = { text: PlainTextInput, date: DateInput, time: TimeInput };

export function CellEditor(props: CellInputProps): ReactNode {
  const { cell, input } = props;
  const Input = INPUT_COMPONENTS[input.type];
  const edge = useIsLandscape() ? 'right' : 'bottom';
  return (
    <EditorPanel edge={edge} color="surfaceRaised" testID="cell-editor">
      <View style={styles.header}>
        <AppText
          variant="label"
          color="onSurfaceMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {cell.title}
        </AppText>
        {COLUMN_TYPES.map((type) => (
          <Chip
            key={type}
            label={COLUMN_TYPE_LABELS[type]}
            isSelected={type === input.type}
            testID={`input-type-${type}`}
            onPress={() => input.changeType(type)}
          />
        ))}
      </View>
      <View style={styles.body}>
        <Input {...props} />
      </View>
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.xs },
  title: { flex: 1 },
  body: { gap: spacing.sm },
});
