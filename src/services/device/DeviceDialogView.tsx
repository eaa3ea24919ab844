import type { ReactNode } from 'react';
import { type ModalProps, Platform, StyleSheet } from 'react-native';
import Dialog from 'react-native-dialog';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { colors } from '@/theme';

import type { DialogViewProps } from '../DialogView';

// Dialog.Container forwards undeclared props to Modal, which is portrait-only on iOS by default.
const MODAL_PROPS: Pick<ModalProps, 'supportedOrientations'> = {
  supportedOrientations: ['portrait', 'landscape'],
};

export function DeviceDialogView({
  title,
  message,
  input,
  buttons,
  onRequestClose,
}: DialogViewProps): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Dialog.Container
      visible
      verticalButtons={buttons.length > 2}
      // The library avoids the keyboard only on iOS, and an edge-to-edge window does not resize.
      contentStyle={
        Platform.OS === 'android' && input ? { marginBottom: keyboardHeight } : undefined
      }
      onRequestClose={onRequestClose}
      {...MODAL_PROPS}
    >
      <Dialog.Title>{title}</Dialog.Title>
      {message ? <Dialog.Description>{message}</Dialog.Description> : null}
      {input?.errorMessage ? (
        <Dialog.Description role="alert" style={styles.error}>
          {input.errorMessage}
        </Dialog.Description>
      ) : null}
      {input && (
        <Dialog.Input
          aria-label={input.label}
          placeholder={input.label}
          value={input.value}
          keyboardType={input.keyboardType}
          onChangeText={input.onChangeText}
          onSubmitEditing={input.onSubmit}
          submitBehavior="submit"
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
        />
      )}
      {buttons.map(({ label, kind, onPress }) => (
        <Dialog.Button
          key={label}
          role="button"
          label={label}
          bold={kind === 'default'}
          color={kind === 'destructive' ? colors.error : colors.accentText}
          style={Platform.OS === 'android' && styles.androidButton}
          onPress={onPress}
        />
      ))}
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  error: { color: colors.error },
  // The library's padding gives a touch target of 35 dp.
  androidButton: { paddingVertical: 15, paddingHorizontal: 12 },
});
