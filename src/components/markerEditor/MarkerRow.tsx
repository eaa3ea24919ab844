import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTransportState } from '@/components/player/useTransportState';
import { getNearestFrameIndex } from '@/domain/timing/frameTable';
import type { Marker } from '@/domain/timing/types';
import { colors, sizes, spacing } from '@/theme';

import { useMarkerNavigation } from './MarkerNavigationContext';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The width that the edit button takes from the row. Its target extends over the last column. */
export const EDIT_BUTTON_INSET = 32;

/** A component of its own, so that a step onto or off the marker does not re-render the row. */
function CurrentFrameHighlight({ marker }: { marker: Marker }): ReactNode {
  const { transport } = useMarkerNavigation();
  const frameIndex = getNearestFrameIndex(transport.frameTable, marker.timeMs);
  const isCurrent = useTransportState(transport, (state) => state.frameIndex === frameIndex);
  return isCurrent ? <View testID="current-row" style={styles.highlight} /> : null;
}

type MarkerRowProps = { marker: Marker; title: string; testID: string; children: ReactNode };

/** A row of the results with its edit button. It is highlighted while its frame is displayed. */
export function MarkerRow({ marker, title, testID, children }: MarkerRowProps): ReactNode {
  const { openMarkerPanel } = useMarkerNavigation();
  return (
    <View testID={testID} style={styles.row}>
      <CurrentFrameHighlight marker={marker} />
      {children}
      <Touchable
        aria-label={`Edit ${title}`}
        style={styles.editButton}
        onPress={() => openMarkerPanel(marker)}
      >
        <Icon name="ellipsis-vertical" size={16} color="onSurfaceMuted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + 1,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  highlight: { position: 'absolute', inset: 0, backgroundColor: colors.accentTint },
  editButton: {
    width: sizes.touchTarget,
    marginLeft: EDIT_BUTTON_INSET - sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
});
