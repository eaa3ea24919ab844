import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { findUserMessage } from '@/domain/errors';

import { Button } from './Button';
import { StateMessage } from './StateMessage';

type ErrorStateProps = {
  title: string;
  error: unknown;
  onRetry(): unknown;
  /** Further buttons, below "Try again". */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function ErrorState({ title, error, onRetry, children, style }: ErrorStateProps): ReactNode {
  return (
    <StateMessage
      icon="alert-circle"
      title={title}
      message={
        findUserMessage(error) ?? 'Try again. If it keeps happening, close and reopen Splitframe.'
      }
      style={style}
    >
      <Button label="Try again" testID="retry" onPress={() => onRetry()} />
      {children}
    </StateMessage>
  );
}
