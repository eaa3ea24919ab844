import type { ComponentType } from 'react';
import type { GestureResponderEvent } from 'react-native';

export type DialogButton = {
  label: string;
  kind: 'default' | 'cancel' | 'destructive';
  onPress(event?: GestureResponderEvent): void;
};

export type DialogViewProps = {
  title: string;
  message?: string;
  input?: {
    label: string;
    value: string;
    keyboardType?: 'number-pad';
    errorMessage: string | null;
    onChangeText(text: string): void;
    onSubmit(): void;
  };
  buttons: DialogButton[];
  /** Called for Android's back button. */
  onRequestClose(): void;
};

/** A modal alert or text prompt, visible while mounted. Screens reach it through useDialogs. */
export type DialogView = ComponentType<DialogViewProps>;
