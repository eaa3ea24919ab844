import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { REST_EXTENSION_SEC, type SoloCommand } from '@/domain/solo/reduceSoloState';
import { isRecordingStep, type SoloState } from '@/domain/solo/soloState';
import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';

export type SoloSessionActionsProps = {
  state: SoloState;
  onExtendRest(): void;
  /** Receives the commands that change the phase, and with it the buttons. */
  onCommand(command: SoloCommand): void;
};

function formatCancelHint({ completedClips, stage }: SoloState): string {
  const keptClipCount = completedClips + (stage.phase === 'recording' ? 1 : 0);
  if (keptClipCount === 0) return 'Back to setup';
  return keptClipCount === 1 ? 'Your clip is kept' : `Your ${keptClipCount} clips are kept`;
}

export function SoloSessionActions({
  state,
  onExtendRest,
  onCommand,
}: SoloSessionActionsProps): ReactNode {
  const { stage } = state;
  const cancelHint = formatCancelHint(state);
  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        {stage.phase === 'countdown' && (
          <AppText color="onSurfaceSecondary" style={styles.instruction}>
            {state.completedClips === 0
              ? 'Volume up. Go on the long beep.'
              : 'Go on the long beep.'}
          </AppText>
        )}
        {isRecordingStep(stage, 'capturing') && (
          <Button
            label="Stop clip"
            icon="stop"
            variant={state.plan.clipLengthSec === null ? 'primary' : 'secondary'}
            testID="stop-clip"
            style={styles.button}
            onPress={() => onCommand({ type: 'stopClip' })}
          />
        )}
        {stage.phase === 'resting' && (
          <>
            <Button
              label={`+${REST_EXTENSION_SEC} s`}
              aria-label={`+${REST_EXTENSION_SEC} s of rest`}
              variant="secondary"
              testID="extend-rest"
              style={styles.button}
              onPress={onExtendRest}
            />
            <Button
              label="Skip rest"
              testID="skip-rest"
              style={styles.button}
              onPress={() => onCommand({ type: 'skipRest' })}
            />
          </>
        )}
      </View>
      <Touchable
        aria-label="Cancel"
        accessibilityHint={cancelHint}
        testID="cancel-session"
        style={styles.cancel}
        onPress={() => onCommand({ type: 'cancel', reason: 'user' })}
      >
        <AppText variant="bodyStrong">Cancel</AppText>
        <AppText variant="caption" color="onSurfaceSecondary">
          {cancelHint}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
  instruction: { flex: 1, textAlign: 'center' },
  cancel: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
});
