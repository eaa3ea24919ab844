import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from './Card';

/** A card of ListRows. Each row draws a top divider, and the group clips the first one. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactNode {
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
