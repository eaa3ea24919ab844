import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type CellNotesProps = {
  mismatchMessage: string | null;
  comment: string | null;
  onEditComment(): void;
};

/** Why the selected cell is flagged, and its comment. */
export function CellNotes({ mismatchMessage, comment, onEditComment }: CellNotesProps): ReactNode {
  return (
    <>
      {mismatchMessage !== null && (
        <View style={styles.note}>
          <Icon name="alert-circle" size={15} color="error" />
          <AppText variant="label" color="onSurfaceSecondary" style={styles.text}>
            {mismatchMessage}
          </AppText>
        </View>
      )}
      {comment !== null && (
        <Touchable
          aria-label={`Edit comment: ${comment}`}
          style={styles.note}
          onPress={onEditComment}
        >
          <Icon name="chatbubble" size={15} color="warning" />
          <AppText variant="label" color="onSurfaceSecondary" numberOfLines={2} style={styles.text}>
            {comment}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
