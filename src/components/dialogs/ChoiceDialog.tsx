import type { ReactNode } from 'react';

import type { ChoiceOptions } from '@/hooks/useDialogs';
import { useServices } from '@/hooks/useServices';
import type { DialogButton } from '@/services/DialogView';

import { isRetargetedTap } from '../ui/retargetedTaps';

export function ChoiceDialog<Value>({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onClose,
}: ChoiceOptions<Value> & { onClose(value: Value | null): void }): ReactNode {
  const { DialogView } = useServices();
  const cancelButton: DialogButton = {
    label: cancelLabel,
    kind: 'cancel',
    onPress: () => onClose(null),
  };
  const choiceButtons = choices.map(({ label, value, isDestructive }): DialogButton => ({
    label,
    kind: isDestructive ? 'destructive' : 'default',
    onPress: (event) => {
      if (!isRetargetedTap(event)) onClose(value);
    },
  }));
  // Both platforms put Cancel first in a row of two buttons, and last in a stack of more.
  const buttons =
    choices.length > 1 ? [...choiceButtons, cancelButton] : [cancelButton, ...choiceButtons];

  return (
    <DialogView
      title={title}
      message={message}
      buttons={buttons}
      onRequestClose={cancelButton.onPress}
    />
  );
}
