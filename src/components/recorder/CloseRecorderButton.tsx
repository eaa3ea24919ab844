import type { ReactNode } from 'react';

import { useGoBack } from '@/hooks/useGoBack';

import { IconButton, type IconButtonProps } from '../ui/IconButton';

export function CloseRecorderButton(props: Pick<IconButtonProps, 'variant' | 'style'>): ReactNode {
  const goBack = useGoBack();
  return (
    <IconButton icon="close" label="Close" testID="close-recorder" onPress={goBack} {...props} />
  );
}
