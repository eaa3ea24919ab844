import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CellAddress } from '@/domain/sheets/types';
import { useGetFrameLinkQuery } from '@/store/results/resultsApi';
import { colors, radii, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type OpenVideoButtonProps = { sheetId: string; address: CellAddress; isCompact?: boolean };

/** Opens the frame that a cell was timed from. It is absent if the cell has no such frame. */
export function OpenVideoButton({ sheetId, address, isCompact }: OpenVideoButtonProps): ReactNode {
  const { currentData: link } = useGetFrameLinkQuery({ sheetId, ...address });
  if (!link) return null;
  return (
    <Touchable
      aria-label="Open video"
      testID="open-video"
      style={styles.button}
      onPress={() => router.navigate(`/video/${link.videoId}?markerId=${link.markerId}`)}
    >
      <Icon name="play" size={14} color="accentText" />
      {!isCompact && (
        <AppText variant="labelStrong" style={styles.label}>
          Open video
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
});
