import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { DialogViewProps } from '@/services/DialogView';
import { colors, radii, spacing } from '@/theme';

const BUTTON_VARIANTS = {
  default: 'secondary',
  cancel: 'secondary',
  destructive: 'destructive',
} as const;

export function BrowserDialogView({
  title,
  message,
  input,
  buttons,
  onRequestClose,
}: DialogViewProps): ReactNode {
  const isRow = buttons.length <= 2;
  const primaryIndex = buttons.findIndex(({ kind }) => kind === 'default');
  return (
    <Modal transparent onRequestClose={onRequestClose}>
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <AppText variant="heading">{title}</AppText>
          {message ? <AppText color="onSurfaceSecondary">{message}</AppText> : null}
          {input && (
            <TextField
              label={input.label}
              value={input.value}
              keyboardType={input.keyboardType}
              errorMessage={input.errorMessage}
              onChangeText={input.onChangeText}
              onSubmitEditing={input.onSubmit}
              autoFocus
              selectTextOnFocus
            />
          )}
          <View style={[styles.buttons, isRow && styles.row]}>
            {buttons.map(({ label, kind, onPress }, index) => (
              <Button
                key={label}
                label={label}
                variant={index === primaryIndex ? 'primary' : BUTTON_VARIANTS[kind]}
                style={isRow && styles.rowButton}
                onPress={onPress}
              />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
  row: { flexDirection: 'row' },
  rowButton: { flex: 1, paddingHorizontal: spacing.sm },
});
