import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

/** `progress` is null while the photo library copies or downloads the file. */
export function ImportProgress({ progress }: { progress: number | null }): ReactNode {
  return (
    <Card style={styles.card} testID="import-progress">
      <View style={styles.row}>
        <AppText aria-live="polite" variant="labelStrong" style={styles.label}>
          {progress === null ? 'Getting your video…' : 'Reading every frame’s time…'}
        </AppText>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
      <ProgressBar progress={progress ?? 0} label="Import progress" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
