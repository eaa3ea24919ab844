import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '@/domain/format/formatTime';
import type { ConflictResolution } from '@/domain/results/types';
import type { Run } from '@/domain/stopwatch/stopwatchState';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { saveUnsavedRuns } from '@/store/stopwatch/saveUnsavedRuns';
import { colors, radii, spacing } from '@/theme';

import { useTargetSheet } from './useTargetSheet';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

type UnsavedRunsCardProps = {
  runs: readonly Run[];
  errorMessage: string;
  hasEditConflict: boolean;
};

export function UnsavedRunsCard({
  runs,
  errorMessage,
  hasEditConflict,
}: UnsavedRunsCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const { isLoading, showTargetMenu } = useTargetSheet();
  const [retrySave, isRetrying] = useExclusiveAction((resolution?: ConflictResolution) =>
    dispatch(saveUnsavedRuns(resolution)),
  );
  const subject = runs.length === 1 ? formatTime(runs[0].totalMs) : `${runs.length} runs`;

  return (
    <Card testID="unsaved-runs" style={styles.card}>
      <View role="alert" accessible>
        <View style={styles.row}>
          <Icon name="alert-circle" color="error" />
          <AppText variant="bodyStrong" style={styles.shrink}>
            {subject} kept, but not saved
          </AppText>
        </View>
        <AppText variant="label" color="onSurfaceSecondary">
          {errorMessage}
        </AppText>
      </View>
      {hasEditConflict ? (
        <View style={styles.row}>
          <Chip label="Keep my edits" disabled={isRetrying} onPress={() => retrySave('keep')} />
          <Chip label="Overwrite" disabled={isRetrying} onPress={() => retrySave('overwrite')} />
        </View>
      ) : (
        <View style={styles.row}>
          <Chip label="Try again" disabled={isRetrying} onPress={() => retrySave()} />
          <Chip
            label="Use another sheet"
            disabled={isLoading}
            style={styles.shrink}
            onPress={showTargetMenu}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
    borderColor: colors.error,
    backgroundColor: colors.errorTint,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrink: { flexShrink: 1 },
});
