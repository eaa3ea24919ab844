import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetEditor } from '@/components/sheetEditor/SheetEditor';
import { DeletedSheetState } from '@/components/sheets/DeletedSheetState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGetSheetQuery } from '@/store/sheets/sheetsApi';

/** `row` and `col` are the keys of the cell to select. `row` alone selects the whole row. */
type RouteParams = { sheetId: string; row?: string; col?: string };

export function SheetEditorScreen(): ReactNode {
  const { sheetId, row, col } = useLocalSearchParams<RouteParams>();
  const { currentData: sheet, error, refetch } = useGetSheetQuery(sheetId);
  const insets = useSafeAreaInsets();

  if (sheet === null) {
    return (
      <Screen>
        <ScreenHeader title="Sheet" />
        <DeletedSheetState />
      </Screen>
    );
  }

  if (sheet === undefined) {
    return (
      <Screen>
        <ScreenHeader title="Sheet" />
        {error ? (
          <ErrorState title="Could not open this sheet" error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, which the panels already pad.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen edges={['top', 'left', 'right']}>
        <SheetEditor
          key={[sheetId, row, col].join()}
          sheet={sheet}
          initialSelection={row ? { row: Number(row), col: col ? Number(col) : null } : null}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
