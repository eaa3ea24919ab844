import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getNearestFrameIndex } from '@/domain/timing/frameTable';
import { spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { MARKER_APPEARANCES } from './markerAppearances';
import { useMarkerNavigation } from './MarkerNavigationContext';
import { MarkerRow } from './MarkerRow';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function StartRow(): ReactNode {
  const { start, player } = useEditorContext();
  const { seekToMarker } = useMarkerNavigation();
  if (!start) return null;

  const { name, icon, color } = MARKER_APPEARANCES.start;
  return (
    <MarkerRow marker={start} title={name} testID="start-row">
      <Touchable
        aria-label="Go to start"
        style={styles.content}
        onPress={() => seekToMarker(start)}
      >
        <Icon name={icon} size={16} color={color} />
        <AppText variant="label" color="onSurfaceMuted">
          {`${name} on frame ${getNearestFrameIndex(player.frameTable, start.timeMs)}`}
        </AppText>
      </Touchable>
    </MarkerRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
});
