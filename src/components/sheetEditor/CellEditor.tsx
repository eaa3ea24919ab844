import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_TYPES, type ColumnType } from '@/domain/sheets/types';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useStableCallback } from '@/hooks/useStableCallback';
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

type TypeChipsProps = { selectedType: ColumnType; onSelect(type: ColumnType): void };

const TypeChips = memo(function TypeChips({ selectedType, onSelect }: TypeChipsProps): ReactNode {
  return COLUMN_TYPES.map((type) => (
    <Chip
      key={type}
      label={COLUMN_TYPE_LABELS[type]}
      isSelected={type === selectedType}
      testID={`input-type-${type}`}
      onPress={() => onSelect(type)}
    />
  ));
});

export function CellEditor(props: CellInputProps): ReactNode {
  const { cell, input } = props;
  const Input = INPUT_COMPONENTS[input.type];
  const edge = useIsLandscape() ? 'right' : 'bottom';
  const changeType = useStableCallback(input.changeType);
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
        <TypeChips selectedType={input.type} onSelect={changeType} />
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
