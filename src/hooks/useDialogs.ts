import { createContext, use } from 'react';

import type { IconName } from '@/components/ui/Icon';

export type ChoiceOptions<Value> = {
  title: string;
  message?: string;
  choices: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
};

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type PromptOptions = {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  keyboardType?: 'number-pad';
  submitLabel?: string;
  /** Returns the on-screen error for `text`, or null if it is valid. */
  validateText?(text: string): string | null;
  /** If it rejects, the prompt stays open with the text and the error. */
  onSubmit(text: string): unknown;
};

export type MenuItem = {
  label: string;
  description?: string;
  icon?: IconName;
  /** Set it on every item of a menu that chooses one value. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  testID?: string;
  onPress(): unknown;
};

export type MenuOptions = { title: string; message?: string; items: MenuItem[] };

export type Dialogs = {
  showAlert(options: { title: string; message?: string }): Promise<void>;
  showConfirmation(options: ConfirmOptions): Promise<boolean>;
  /** Resolves to the chosen value, or null if cancelled. */
  showChoice<const Value>(options: ChoiceOptions<Value>): Promise<Value | null>;
  showPrompt(options: PromptOptions): void;
  showMenu(options: MenuOptions): void;
};

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogProvider');
  return dialogs;
}
