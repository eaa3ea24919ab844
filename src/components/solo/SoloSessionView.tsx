import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { hasEnded, isWaiting, type SoloState } from '@/domain/solo/soloState';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { colors, sizes, spacing } from '@/theme';

import { ClipProgress } from './ClipProgress';
import { SoloSessionActions, type SoloSessionActionsProps } from './SoloSessionActions';
import { SoloTimer } from './SoloTimer';
import { AppText } from '../ui/AppText';

function formatHeading({ stage, plan, completedClips }: SoloState): string {
  if (hasEnded(stage)) return 'Session ended';
  const clip = `Clip ${completedClips + 1} of ${plan.clipCount}`;
  return isWaiting(stage) ? `${clip} is next` : clip;
}

export function SoloSessionView({
  notice,
  ...actionProps
}: SoloSessionActionsProps & { notice: ReactNode }): ReactNode {
  const { state } = actionProps;
  const isLandscape = useIsLandscape();
  const timer = <SoloTimer stage={state.stage} />;
  return (
    <SafeAreaView style={[styles.screen, isLandscape && styles.row]}>
      {isLandscape && timer}
      <View style={styles.column}>
        <View style={styles.header}>
          <AppText role="heading" aria-live="polite" variant="titleLarge" style={styles.heading}>
            {formatHeading(state)}
          </AppText>
          <ClipProgress clipCount={state.plan.clipCount} completedClips={state.completedClips} />
          {notice}
        </View>
        {!isLandscape && timer}
        <SoloSessionActions {...actionProps} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
    backgroundColor: colors.scrim,
  },
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1, justifyContent: 'space-between', gap: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.lg },
  heading: { textAlign: 'center' },
});
