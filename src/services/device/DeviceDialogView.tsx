import type { ReactNode } from 'react';
import { type ModalProps, StyleSheet } from 'react-native';
import Dialog from 'react-native-dialog';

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
  return (
    <Dialog.Container
      visible
      verticalButtons={buttons.length > 2}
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
          onPress={onPress}
        />
      ))}
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({ error: { color: colors.error } });
