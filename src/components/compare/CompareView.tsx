import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareClip } from '@/domain/compare/compareClip';
import { type Pair, SIDE_NAMES } from '@/domain/compare/pair';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useTimingActivity } from '@/hooks/useTimingActivity';

import { LandscapeControls, PortraitControls } from './CompareControls';
import { CompareHeader } from './CompareHeader';
import { ComparePlayer } from './ComparePlayer';
import { useComparison } from './useComparison';
import { Screen } from '../ui/Screen';

/** Rotating and swapping change only the flex direction, so neither player remounts. */
export function CompareView({ clips }: { clips: Pair<CompareClip> }): ReactNode {
  const comparison = useComparison(clips);
  const isLandscape = useIsLandscape();
  const [isSwapped, setIsSwapped] = useState(false);
  const direction = isLandscape ? 'row' : 'column';
  useTimingActivity();

  return (
    <Screen>
      <CompareHeader comparison={comparison} onSwap={() => setIsSwapped(!isSwapped)} />
      <View
        style={[styles.players, { flexDirection: isSwapped ? `${direction}-reverse` : direction }]}
      >
        {SIDE_NAMES.map((sideName, index) => (
          <ComparePlayer
            key={sideName}
            sideName={sideName}
            clip={clips[index]}
            player={comparison.players[index]}
            hasControls={comparison.lock === null}
          />
        ))}
      </View>
      {isLandscape ? (
        <LandscapeControls comparison={comparison} />
      ) : (
        <PortraitControls comparison={comparison} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ players: { flex: 1, justifyContent: 'center', gap: 2 } });
