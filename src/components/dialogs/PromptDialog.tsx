import { type ReactNode, useState } from 'react';

import { findUserMessage } from '@/domain/errors';
import type { PromptOptions } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';

export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  keyboardType,
  submitLabel = 'Save',
  validateText,
  onSubmit,
  onClose,
}: PromptOptions & { onClose(): void }): ReactNode {
  const { DialogView } = useServices();
  const [value, setValue] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [submitValue] = useExclusiveAction(async () => {
    const validationMessage = validateText?.(value) ?? null;
    setErrorMessage(validationMessage);
    if (validationMessage !== null) return;
    try {
      await onSubmit(value);
      onClose();
    } catch (error) {
      setErrorMessage(findUserMessage(error) ?? 'That could not be saved. Try again.');
    }
  });

  function changeText(text: string): void {
    setValue(text);
    setErrorMessage(null);
  }

  return (
    <DialogView
      title={title}
      message={message}
      input={{
        label,
        value,
        keyboardType,
        errorMessage,
        onChangeText: changeText,
        onSubmit: submitValue,
      }}
      buttons={[
        { label: 'Cancel', kind: 'cancel', onPress: onClose },
        { label: submitLabel, kind: 'default', onPress: submitValue },
      ]}
      onRequestClose={onClose}
    />
  );
}
