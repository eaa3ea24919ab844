import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format/formatQuantity';
import { formatDuration } from '@/domain/format/formatTime';
import type { SoloSession } from '@/domain/solo/types';
import { spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

function formatPlan({ clipLengthSec, restSec }: SoloSession): string {
  const length =
    clipLengthSec === null ? 'Manual stop' : `${formatDuration(clipLengthSec * 1000)} each`;
  return `${length} · ${formatDuration(restSec * 1000)} rest`;
}

export function SoloResultSummary({ soloSession }: { soloSession: SoloSession }): ReactNode {
  const { clipCount, completedClips, state } = soloSession;
  const isDone = state === 'done';
  const color = isDone ? 'success' : 'accent';
  return (
    <Card style={styles.card}>
      <ProgressRing size={76} strokeWidth={7} progress={completedClips / clipCount} color={color}>
        <Icon name={isDone ? 'checkmark' : 'stop'} size={isDone ? 32 : 24} color={color} />
      </ProgressRing>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {isDone ? 'Session done' : 'Session cancelled'}
        </AppText>
        <AppText color="onSurfaceSecondary">{`${completedClips} of ${formatCount(clipCount, 'clip')} recorded`}</AppText>
        <AppText variant="label" color="onSurfaceMuted">
          {formatPlan(soloSession)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
