import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SoloSession } from '@/domain/solo/types';
import type { VideoSummary } from '@/domain/video/types';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { sizes, spacing } from '@/theme';

import { SoloCancelNotice } from './SoloCancelNotice';
import { SoloClipList } from './SoloClipList';
import { SoloResultActions } from './SoloResultActions';
import { SoloResultSummary } from './SoloResultSummary';
import { SectionLabel } from '../ui/SectionLabel';

type SoloResultProps = {
  soloSession: SoloSession;
  /** Oldest first. */
  clips: VideoSummary[];
};

export function SoloResult({ soloSession, clips }: SoloResultProps): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <View style={styles.row}>
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.content}>
          <SoloResultSummary soloSession={soloSession} />
          <SoloCancelNotice soloSession={soloSession} />
          {!isLandscape && (
            <>
              <SectionLabel style={styles.sectionLabel}>Clips</SectionLabel>
              <SoloClipList clips={clips} />
            </>
          )}
        </ScrollView>
        <SoloResultActions clips={clips} />
      </View>
      {isLandscape && (
        <ScrollView style={styles.column} contentContainerStyle={styles.content}>
          <SoloClipList clips={clips} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  sectionLabel: { paddingTop: spacing.sm, paddingBottom: 0 },
});
