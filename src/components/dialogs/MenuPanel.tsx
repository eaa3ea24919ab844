import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SelectedIcon } from '@/components/ui/SelectedIcon';
import type { MenuOptions } from '@/hooks/useDialogs';
import { spacing } from '@/theme';

export function MenuPanel({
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
