import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useHasAccess } from '@/components/premium/useHasAccess';
import { MAX_FREE_SOLO_CLIP_COUNT } from '@/domain/entitlement/access';
import { formatApproximateDuration } from '@/domain/format/formatApproximateDuration';
import { formatDuration } from '@/domain/format/formatTime';
import {
  parseSoloField,
  SOLO_FIELD_RANGES,
  type SoloFieldName,
  stepSoloField,
} from '@/domain/solo/soloFields';
import { colors, fontFamilies, radii, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

const LABELS: Record<SoloFieldName, string> = {
  clipCount: 'Clips',
  clipLengthSec: 'Clip length',
  restSec: 'Rest',
  firstCountdownSec: 'First countdown',
};

type SoloFieldProps = {
  name: SoloFieldName;
  value: number;
  /** Receives null while the typed text is invalid. */
  onChange(value: number | null): void;
};

/** Empty text stands for `initialValue`, the value from before the edit. */
type Draft = { text: string; initialValue: number };

/** A number that is stepped or typed. A duration is typed in seconds: the keypad has no colon. */
export function SoloField({ name, value, onChange }: SoloFieldProps): ReactNode {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasPremium = useHasAccess({ feature: 'solo', clipCount: SOLO_FIELD_RANGES.clipCount.max });

  const { min, max } = SOLO_FIELD_RANGES[name];
  const label = LABELS[name];
  const isDuration = name !== 'clipCount';
  // Only an invalid draft outlasts the focus.
  const hasError = draft !== null && !isFocused;

  function formatHint(): string {
    const typedRange = `${min} to ${max}${isDuration ? ' seconds' : ''}`;
    if (hasError) return `Enter ${typedRange}`;
    if (!isDuration)
      return hasPremium ? typedRange : `${typedRange} · ${MAX_FREE_SOLO_CLIP_COUNT} are free`;
    return isFocused ? typedRange : `${min} s to ${formatApproximateDuration(max)}`;
  }

  function beginEdit(): void {
    setIsFocused(true);
    setDraft(draft ?? { text: '', initialValue: value });
  }

  function changeText(text: string): void {
    const initialValue = draft?.initialValue ?? value;
    setDraft({ text, initialValue });
    onChange(text === '' ? initialValue : parseSoloField(name, text));
  }

  function endEdit(): void {
    setIsFocused(false);
    if (!draft?.text || parseSoloField(name, draft.text) !== null) setDraft(null);
  }

  function stepValue(direction: 1 | -1): void {
    inputRef.current?.blur();
    setDraft(null);
    onChange(stepSoloField(name, value, direction));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText
          role={hasError ? 'alert' : undefined}
          variant="caption"
          color={hasError ? 'error' : 'onSurfaceMuted'}
        >
          {formatHint()}
        </AppText>
      </View>
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        variant="filled"
        disabled={value <= min}
        testID={`solo-${name}-decrease`}
        onPress={() => stepValue(-1)}
      />
      <TextInput
        ref={inputRef}
        aria-label={isDuration ? `${label} in seconds` : label}
        value={draft?.text ?? (isDuration ? formatDuration(value * 1000) : String(value))}
        placeholder={String(value)}
        placeholderTextColor={colors.onSurfaceMuted}
        cursorColor={colors.accent}
        selectionColor={colors.accentText}
        inputMode="numeric"
        returnKeyType="done"
        keyboardAppearance="dark"
        disableFullscreenUI
        allowFontScaling={false}
        testID={`solo-${name}`}
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid]}
        onFocus={beginEdit}
        onChangeText={changeText}
        onBlur={endEdit}
      />
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        variant="filled"
        disabled={value >= max}
        testID={`solo-${name}-increase`}
        onPress={() => stepValue(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  input: {
    width: 72,
    height: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
    color: colors.onSurface,
    fontFamily: fontFamilies.display,
    fontSize: 30,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
