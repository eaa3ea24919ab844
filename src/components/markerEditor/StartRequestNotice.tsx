import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { Notice } from '../ui/Notice';

/** Asks for the start that Compare needs, and then offers the way back. */
export function StartRequestNotice(): ReactNode {
  const { start } = useEditorContext();
  const goBack = useGoBack('/compare');

  if (!start)
    return <Notice message="Set the start to compare this video." style={styles.notice} />;
  return (
    <Notice
      kind="success"
      message="Start is set."
      action={{ label: 'Back to Compare', onPress: goBack }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.sm, marginTop: spacing.sm },
});
