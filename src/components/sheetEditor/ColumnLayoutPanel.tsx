import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '@/domain/format/formatQuantity';
import type { SheetEdit } from '@/domain/sheets/edits';
import { MAX_COLUMN_WIDTH, MIN_COLUMN_WIDTH } from '@/domain/sheets/limits';
import type { Column } from '@/domain/sheets/types';
import { colors, radii, sizes, spacing } from '@/theme';

import { EditorPanel } from './EditorPanel';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const WIDTH_STEP = 24;

type LayoutAction = { label: string; icon: IconName; isEnabled: boolean; edit: SheetEdit };

type ColumnLayoutPanelProps = {
  column: Column;
  columnCount: number;
  onEdit(edit: SheetEdit): void;
  onClose(): void;
};

function listLayoutActions(
  { key: col, index, width }: Column,
  columnCount: number,
): LayoutAction[] {
  return [
    {
      label: 'Move left',
      icon: 'arrow-back',
      isEnabled: index > 0,
      edit: { kind: 'moveColumn', col, index: index - 1 },
    },
    {
      label: 'Move right',
      icon: 'arrow-forward',
      isEnabled: index < columnCount - 1,
      edit: { kind: 'moveColumn', col, index: index + 1 },
    },
    {
      label: 'Narrower',
      icon: 'remove',
      isEnabled: width > MIN_COLUMN_WIDTH,
      edit: { kind: 'resizeColumn', col, width: width - WIDTH_STEP },
    },
    {
      label: 'Wider',
      icon: 'add',
      isEnabled: width < MAX_COLUMN_WIDTH,
      edit: { kind: 'resizeColumn', col, width: width + WIDTH_STEP },
    },
  ];
}

export function ColumnLayoutPanel({
  column,
  columnCount,
  onEdit,
  onClose,
}: ColumnLayoutPanelProps): ReactNode {
  return (
    <EditorPanel color="surfaceRaised" testID="column-layout-panel">
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="heading" numberOfLines={1}>
            {column.title}
          </AppText>
          <AppText variant="caption" color="onSurfaceMuted" aria-live="polite">
            Column {formatInteger(column.index + 1)} of {formatInteger(columnCount)}
          </AppText>
        </View>
        <Button label="Done" style={styles.doneButton} onPress={onClose} />
      </View>
      <View style={styles.row}>
        {listLayoutActions(column, columnCount).map(({ label, icon, isEnabled, edit }) => (
          <Touchable
            key={label}
            aria-label={label}
            disabled={!isEnabled}
            style={styles.action}
            onPress={() => onEdit(edit)}
          >
            <Icon name={icon} />
            <AppText
              variant="caption"
              color="onSurfaceSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  titles: { flex: 1 },
  doneButton: { minHeight: sizes.touchTarget },
  action: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceControl,
  },
});
