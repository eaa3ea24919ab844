import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function RecoveryCodeCard({
  code,
  isRevealed,
}: {
  code: string;
  isRevealed: boolean;
}): ReactNode {
  const groups = code.split('-');
  // With the spaces, a screen reader spells each group instead of pronouncing it.
  const spelledCode = groups.map((group) => [...group].join(' ')).join(', ');
  return (
    <Card
      accessible
      aria-label={isRevealed ? `Recovery code: ${spelledCode}` : 'Recovery code, hidden'}
      testID="recovery-code"
      style={styles.card}
    >
      {groups.map((group, index) => (
        <AppText
          key={index}
          variant="timeLarge"
          color={isRevealed ? 'onSurface' : 'onSurfaceMuted'}
          style={styles.group}
        >
          {isRevealed ? group : '•'.repeat(group.length)}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.xl },
  group: { width: '33.3%', textAlign: 'center', letterSpacing: 2 },
});
