import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useHasAccess } from '@/components/premium/useHasAccess';
import type { FrameRate } from '@/domain/recording/frameRates';
import { getStorageLevel } from '@/domain/recording/storage';
import type { SoloFieldName } from '@/domain/solo/soloFields';
import { createSoloPlan } from '@/domain/solo/soloPlan';
import type { SoloSettings } from '@/domain/solo/soloSettings';
import { colors, sizes, spacing } from '@/theme';

import { SoloField } from './SoloField';
import { SoloPlanSummary } from './SoloPlanSummary';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

type SoloSetupFormProps = {
  settings: SoloSettings;
  frameRate: FrameRate;
  freeBytes: number | null;
  notice: ReactNode;
  isCameraRunning: boolean;
  isStarting: boolean;
  onChange(changes: Partial<SoloSettings>): void;
  onStart(): void;
};

export function SoloSetupForm({
  settings,
  frameRate,
  freeBytes,
  notice,
  isCameraRunning,
  isStarting,
  onChange,
  onStart,
}: SoloSetupFormProps): ReactNode {
  const [isInvalid, setIsInvalid] = useState<Partial<Record<SoloFieldName, boolean>>>({});
  const hasAccess = useHasAccess({ feature: 'solo', clipCount: settings.clipCount });

  const fieldNames: SoloFieldName[] = settings.isManualStop
    ? ['clipCount', 'restSec', 'firstCountdownSec']
    : ['clipCount', 'clipLengthSec', 'restSec', 'firstCountdownSec'];
  const isStorageFull = freeBytes !== null && getStorageLevel(freeBytes) === 'full';
  const canStart = isCameraRunning && !isStorageFull && !fieldNames.some((name) => isInvalid[name]);

  function changeField(name: SoloFieldName, value: number | null): void {
    setIsInvalid({ ...isInvalid, [name]: value === null });
    if (value !== null) onChange({ [name]: value });
  }

  function changeManualStop(isManualStop: boolean): void {
    setIsInvalid({ ...isInvalid, clipLengthSec: false });
    onChange({ isManualStop });
  }

  return (
    <View style={styles.form}>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
      >
        {notice}
        {fieldNames.map((name) => (
          <SoloField
            key={name}
            name={name}
            value={settings[name]}
            onChange={(value) => changeField(name, value)}
          />
        ))}
        <ListGroup>
          <SwitchRow
            title="Stop each clip myself"
            testID="solo-manual-stop"
            isOn={settings.isManualStop}
            onChange={changeManualStop}
          />
        </ListGroup>
      </KeyboardAwareScrollView>
      <View style={[styles.section, styles.footer]}>
        <SoloPlanSummary
          plan={createSoloPlan(settings)}
          frameRate={frameRate}
          freeBytes={freeBytes}
        />
        <Button
          label={hasAccess ? 'Start session' : 'Start with Premium'}
          icon={hasAccess ? undefined : 'lock-closed'}
          disabled={!canStart}
          isLoading={isStarting}
          testID="start-session"
          onPress={onStart}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  section: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
});
