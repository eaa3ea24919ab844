import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatApproximateDuration } from '@/domain/format/formatApproximateDuration';
import { formatBytes } from '@/domain/format/formatQuantity';
import type { FrameRate } from '@/domain/recording/frameRates';
import { calculateRecordableBytes, estimateRecordingBytes } from '@/domain/recording/storage';
import { estimateSoloPlan } from '@/domain/solo/soloPlan';
import type { SoloPlan } from '@/domain/solo/types';
import { colors, radii, spacing } from '@/theme';

import { AppText } from '../ui/AppText';

const MAX_CLIP_COUNT_WITH_GAPS = 15;

type SoloPlanSummaryProps = { plan: SoloPlan; frameRate: FrameRate; freeBytes: number | null };

/** Draws the clips and the rests to scale. A manually stopped clip is drawn as long as a rest. */
function Timeline({ plan }: { plan: SoloPlan }): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.timeline, plan.clipCount <= MAX_CLIP_COUNT_WITH_GAPS && styles.gaps]}
    >
      {Array.from({ length: plan.clipCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.rest, { flex: plan.restSec }]} />}
          <View style={[styles.clip, { flex: plan.clipLengthSec ?? plan.restSec }]} />
        </Fragment>
      ))}
    </View>
  );
}

export function SoloPlanSummary({ plan, frameRate, freeBytes }: SoloPlanSummaryProps): ReactNode {
  const estimate = estimateSoloPlan(plan, frameRate);
  const exceedsStorage =
    estimate !== null &&
    freeBytes !== null &&
    estimate.sizeBytes > calculateRecordableBytes(freeBytes);
  const summary = estimate
    ? `About ${formatApproximateDuration(estimate.durationSec)} · about ${formatBytes(estimate.sizeBytes)}`
    : `About ${formatBytes(estimateRecordingBytes(60, frameRate))} for each minute recorded`;
  return (
    <View style={styles.summary}>
      <Timeline plan={plan} />
      <AppText
        variant="label"
        color={exceedsStorage ? 'warning' : 'onSurfaceMuted'}
        style={styles.text}
      >
        {exceedsStorage ? `${summary} · may not fit` : summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.xs },
  timeline: { height: 8, flexDirection: 'row' },
  gaps: { gap: 3 },
  clip: { minWidth: 3, borderRadius: radii.pill, backgroundColor: colors.accent },
  rest: { minWidth: 1, borderRadius: radii.pill, backgroundColor: colors.track },
  text: { textAlign: 'center' },
});
