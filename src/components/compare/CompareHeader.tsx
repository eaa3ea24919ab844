import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { spacing } from '@/theme';

import { LockButton } from './LockButton';
import { OffsetReadout } from './OffsetReadout';
import { SplitsPanel } from './SplitsPanel';
import type { Comparison } from './useComparison';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { ScreenHeader } from '../ui/ScreenHeader';

export function CompareHeader({
  comparison,
  onSwap,
}: {
  comparison: Comparison;
  onSwap(): void;
}): ReactNode {
  const isLandscape = useIsLandscape();
  const [areSplitsVisible, setAreSplitsVisible] = useState(false);
  return (
    <ScreenHeader title="Compare">
      <View style={styles.chips}>
        {isLandscape && <OffsetReadout comparison={comparison} isCompact />}
        {isLandscape && <LockButton comparison={comparison} />}
        <Chip
          label="Splits"
          icon="list"
          testID="compare-splits"
          onPress={() => setAreSplitsVisible(true)}
        />
      </View>
      <IconButton
        icon="play-skip-back-outline"
        label="Return both to their start"
        testID="compare-return"
        onPress={comparison.returnToStarts}
      />
      <IconButton
        icon={isLandscape ? 'swap-horizontal' : 'swap-vertical'}
        label="Swap the videos"
        testID="compare-swap"
        onPress={onSwap}
      />
      {areSplitsVisible && (
        <Overlay>
          <SplitsPanel clips={comparison.clips} onClose={() => setAreSplitsVisible(false)} />
        </Overlay>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: spacing.xs },
});
