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
import { MenuSheet } from './MenuSheet';
import { PromptDialog } from './PromptDialog';

/** iOS can drop a Modal presented during another's dismissal, and its empty host blocks touches. */
const DISMISSAL_DURATION_MS = 100;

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
      {menu && <MenuSheet key={menu.title} {...menu} onClose={() => setMenu(null)} />}
      {!isDismissing && dialogQueue[0]}
    </DialogsContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
