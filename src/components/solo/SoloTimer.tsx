import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/clamp';
import { formatDuration } from '@/domain/format/formatTime';
import { isRecordingStep, isWaiting, type SoloStage } from '@/domain/solo/soloState';
import { useMonotonicTimeMs } from '@/hooks/useMonotonicTimeMs';
import { colors, type ColorToken, fontFamilies, radii } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

const REFRESH_INTERVAL_MS = 50;
const DISC_INSET = 18;

type Readout = { label: string; seconds: number | null; progress: number; color: ColorToken };

function calculateRemainingFraction(
  { startMs, deadlineMs }: { startMs: number; deadlineMs: number },
  nowMs: number,
): number {
  return 1 - clamp((nowMs - startMs) / (deadlineMs - startMs), 0, 1);
}

function createReadout(stage: SoloStage, nowMs: number): Readout {
  if (isWaiting(stage)) {
    const timing = {
      seconds: stage.remainingSec,
      progress: calculateRemainingFraction(stage, nowMs),
    };
    return stage.phase === 'resting'
      ? { ...timing, label: 'Rest', color: 'accent' }
      : { ...timing, label: 'Get ready', color: 'warning' };
  }
  if (isRecordingStep(stage, 'starting')) {
    return { label: 'Get ready', seconds: 1, progress: 0, color: 'warning' };
  }
  if (isRecordingStep(stage, 'capturing')) {
    const elapsedSec = Math.max(0, Math.floor((nowMs - stage.startMs) / 1000));
    const lengthSec = (stage.deadlineMs - stage.startMs) / 1000;
    return {
      label: 'Recording',
      seconds: Number.isFinite(lengthSec) ? Math.max(0, lengthSec - elapsedSec) : elapsedSec,
      progress: calculateRemainingFraction(stage, nowMs),
      color: 'success',
    };
  }
  return { label: 'Saving', seconds: null, progress: 0, color: 'accent' };
}

/** The ring and numerals fill the available space, and a green disc means that the camera records. */
export function SoloTimer({ stage }: { stage: SoloStage }): ReactNode {
  const [size, setSize] = useState(240);
  const nowMs = useMonotonicTimeMs(REFRESH_INTERVAL_MS);
  const { label, seconds, progress, color } = createReadout(stage, nowMs);
  const isCapturing = isRecordingStep(stage, 'capturing');
  const textColor = isCapturing ? 'surface' : 'onSurface';
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View style={styles.center}>
        <ProgressRing size={size} progress={progress} color={color}>
          {isCapturing && <View style={styles.disc} />}
          <AppText variant="overline" color={textColor} testID="solo-phase" style={styles.label}>
            {label}
          </AppText>
          {seconds === null ? (
            <Icon name="ellipsis-horizontal" size={size / 4} />
          ) : (
            <Numerals seconds={seconds} ringSize={size} color={textColor} />
          )}
        </ProgressRing>
      </View>
    </View>
  );
}

type NumeralsProps = { seconds: number; ringSize: number; color: ColorToken };

function Numerals({ seconds, ringSize, color }: NumeralsProps): ReactNode {
  const text = seconds < 100 ? String(seconds) : formatDuration(seconds * 1000);
  // The height of the ring limits one digit, and its width limits longer text.
  const fontSize = ringSize * Math.min(0.78, 1.9 / (text.length + 1));
  return (
    <AppText
      role="timer"
      variant="timeDisplay"
      color={color}
      allowFontScaling={false}
      testID="solo-timer"
      style={[styles.numerals, { fontSize, lineHeight: fontSize * 1.2 }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minWidth: 120, minHeight: 120 },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    inset: DISC_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  label: { position: 'absolute', top: '14%' },
  numerals: { fontFamily: fontFamilies.displayStrong },
});
