import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MenuOptions } from '@/hooks/useDialogs';
import { spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SelectedIcon } from '../ui/SelectedIcon';

export function MenuSheet({
  title,
  message,
  items,
  onClose,
}: MenuOptions & { onClose(): void }): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose} testID="menu">
      {message ? (
        <AppText color="onSurfaceMuted" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      <ListGroup role="menu">
        {items.map((item, index) => (
          <ListRow
            key={index}
            role="menuitem"
            aria-selected={item.isSelected}
            title={item.label}
            description={item.description}
            icon={item.icon}
            color={item.isDestructive ? 'error' : undefined}
            disabled={item.isDisabled}
            testID={item.testID}
            trailing={item.isSelected ? <SelectedIcon /> : null}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.md } });
