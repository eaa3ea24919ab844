import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { colors, radii, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const KEY_ROWS = [
  ['1', '2', '3', 'delete'],
  ['4', '5', '6', 'comment'],
  ['7', '8', '9', 'next'],
  [':', '0', '.', 'done'],
] as const;

/** Holding the delete key yields "clear". */
export type KeypadKey = (typeof KEY_ROWS)[number][number] | 'clear';

const KEY_DETAILS: Partial<Record<KeypadKey, { label: string; icon?: IconName }>> = {
  ':': { label: 'Colon' },
  '.': { label: 'Point' },
  delete: { label: 'Delete', icon: 'backspace-outline' },
  comment: { label: 'Comment', icon: 'chatbubble-outline' },
  next: { label: 'Next', icon: 'arrow-down' },
  done: { label: 'Done' },
};

/** In a shorter window the keys shrink to the minimum touch target. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;
const KEY_GAP = 6;

function KeyContent({ keypadKey }: { keypadKey: KeypadKey }): ReactNode {
  const icon = KEY_DETAILS[keypadKey]?.icon;
  if (icon) return <Icon name={icon} size={22} />;
  if (keypadKey !== 'done') return <AppText variant="title">{keypadKey}</AppText>;
  return (
    <AppText variant="bodyStrong" color="onAccent">
      Done
    </AppText>
  );
}

export const TimeKeypad = memo(function TimeKeypad({
  onPressKey,
}: {
  onPressKey(key: KeypadKey): void;
}): ReactNode {
  const { haptics } = useServices();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={[styles.row, isCompact && styles.compactRow]}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={KEY_DETAILS[key]?.label ?? key}
              testID={`key-${key}`}
              hitSlop={KEY_GAP / 2}
              style={[styles.key, key === 'done' && styles.doneKey]}
              onPressIn={() => haptics.playFeedback('tick')}
              onPress={() => onPressKey(key)}
              onLongPress={key === 'delete' ? () => onPressKey('clear') : undefined}
            >
              <KeyContent keypadKey={key} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: KEY_GAP },
  row: { height: sizes.button, flexDirection: 'row', gap: KEY_GAP },
  compactRow: { height: sizes.touchTarget },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceControl,
  },
  doneKey: { borderColor: colors.accent, backgroundColor: colors.accent },
});
