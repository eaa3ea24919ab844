import { type ReactNode, useRef } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { MarkerKind } from '@/domain/timing/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/store/toastSlice';
import { spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { MARKER_APPEARANCES } from './markerAppearances';
import { useMarkerEditsContext } from './MarkerEditsContext';
import { Button, type ButtonProps } from '../ui/Button';

const BUTTON_PROPS: Record<MarkerKind, ButtonProps> = {
  start: { label: 'Set Start', testID: 'set-start', variant: 'secondary', color: 'success' },
  lap: { label: 'Add Lap', testID: 'add-lap', variant: 'secondary', color: 'warning' },
  finish: { label: 'Add Finish', testID: 'add-finish', variant: 'primary' },
};

type Press = { frameIndex: number; timeMs: number; isSaved: Promise<boolean> };
type MarkButtonProps = { kind: MarkerKind; hasIcon?: boolean; style?: StyleProp<ViewStyle> };

/** A double tap marks once. A later tap on the same frame adds another marker, which is a tie. */
export function MarkButton({ kind, hasIcon = true, style }: MarkButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { player } = useEditorContext();
  const { edits } = useMarkerEditsContext();
  const lastPressRef = useRef<Press | null>(null);

  async function handlePress(): Promise<void> {
    player.pause();
    const { frameIndex } = player.getState();
    const timeMs = clock.getMonotonicTimeMs();
    const lastPress = lastPressRef.current;
    const isDoubleTap =
      lastPress?.frameIndex === frameIndex && timeMs - lastPress.timeMs < DOUBLE_TAP_INTERVAL_MS;

    if (!isDoubleTap) {
      lastPressRef.current = { frameIndex, timeMs, isSaved: edits.addMarker(kind) };
    } else if (kind === 'finish' && (await lastPress.isSaved)) {
      const addTie = (): void => {
        player.seekToFrame(frameIndex);
        edits.addMarker('finish');
      };
      const message = 'One finish added. Did two athletes finish together?';
      dispatch(showToast({ message, action: { label: 'Add tie', onPress: addTie } }));
    }
  }

  return (
    <Button
      {...BUTTON_PROPS[kind]}
      icon={hasIcon ? MARKER_APPEARANCES[kind].icon : undefined}
      style={[styles.button, style]}
      // During playback, the frame at touch-down is the one that the user means.
      onPressIn={() => player.pause()}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ button: { gap: spacing.xs, paddingHorizontal: 0 } });
