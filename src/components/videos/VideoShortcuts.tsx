import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePremiumGate } from '@/components/premium/usePremiumGate';
import { spacing } from '@/theme';

import { Chip } from '../ui/Chip';

export function VideoShortcuts({ onImport }: { onImport(): void }): ReactNode {
  const runWithAccess = usePremiumGate();
  return (
    <View style={styles.row}>
      <Chip
        label="Solo"
        icon="person-outline"
        size="large"
        testID="open-solo"
        style={styles.chip}
        onPress={() => router.navigate('/solo')}
      />
      <Chip
        label="Compare"
        icon="git-compare-outline"
        size="large"
        testID="open-compare"
        style={styles.chip}
        onPress={() => runWithAccess({ feature: 'compare' }, () => router.navigate('/compare'))}
      />
      <Chip
        label="Import"
        icon="download-outline"
        size="large"
        testID="import-video"
        style={styles.chip}
        onPress={() => onImport()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  chip: { flexGrow: 1, flexShrink: 1 },
});
