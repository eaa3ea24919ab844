import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  type ChoiceOptions,
  type Dialogs,
  DialogsContext,
  type MenuOptions,
} from '@/hooks/useDialogs';

import { ChoiceDialog } from './ChoiceDialog';
import { MenuPanel } from './MenuPanel';
import { PromptDialog } from './PromptDialog';

/**
 * For this long after a dialog closes, the screen ignores the second tap of a double tap. The next
 * dialog also waits, because iOS can drop a Modal that is presented during another's dismissal.
 */
const DISMISSAL_DURATION_MS = 300;

/** Shows menus and dialogs above `children`. Dialogs are queued and appear one at a time. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogQueue, setDialogQueue] = useState<ReactElement[]>([]);
  const [isDismissing, setIsDismissing] = useState(false);
  const [menu, setMenu] = useState<MenuOptions | null>(null);

  useEffect(() => {
    if (!isDismissing) return;
    const timer = setTimeout(() => setIsDismissing(false), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isDismissing]);

  const dialogs = useMemo((): Dialogs => {
    function enqueueDialog(dialog: ReactElement): void {
      setDialogQueue((queue) => [...queue, dialog]);
    }

    function removeDialog(key: string): void {
      setDialogQueue((queue) => queue.filter((dialog) => dialog.key !== key));
      setIsDismissing(true);
    }

    function showChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
      const key = nanoid();
      return new Promise((resolve) => {
        function closeDialog(value: Value | null): void {
          removeDialog(key);
          resolve(value);
        }
        enqueueDialog(<ChoiceDialog key={key} {...options} onClose={closeDialog} />);
      });
    }

    return {
      showChoice,
      async showAlert(options) {
        await showChoice({ ...options, choices: [], cancelLabel: 'OK' });
      },
      async showConfirmation({ confirmLabel, isDestructive, ...options }) {
        const choices = [{ label: confirmLabel, value: true, isDestructive }];
        return (await showChoice({ ...options, choices })) ?? false;
      },
      showPrompt(options) {
        const key = nanoid();
        enqueueDialog(<PromptDialog key={key} {...options} onClose={() => removeDialog(key)} />);
      },
      showMenu(options) {
        Keyboard.dismiss();
        setMenu(options);
      },
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      <View aria-hidden={menu !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {menu && <MenuPanel key={menu.title} {...menu} onClose={() => setMenu(null)} />}
      {(dialogQueue.length > 0 || isDismissing) && (
        <View collapsable={false} testID="touch-blocker" style={StyleSheet.absoluteFill} />
      )}
      {!isDismissing && dialogQueue[0]}
    </DialogsContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
