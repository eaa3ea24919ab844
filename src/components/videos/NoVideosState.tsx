import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { spacing } from '@/theme';

import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

export function NoVideosState({ onImport }: { onImport(): void }): ReactNode {
  const { stateStyle } = useTabBarLayout();
  return (
    <StateMessage
      icon="videocam"
      title="No videos yet"
      message="Film a race or a drill, then mark the start and each finish on the exact frame."
      style={stateStyle}
    >
      <View style={styles.row}>
        <Button
          label="Record"
          icon="videocam"
          style={styles.button}
          onPress={() => router.navigate('/record')}
        />
        <Button
          label="Solo"
          icon="person"
          variant="secondary"
          testID="open-solo"
          style={styles.button}
          onPress={() => router.navigate('/solo')}
        />
      </View>
      <Button
        label="Import a video"
        variant="text"
        testID="import-video"
        style={styles.link}
        onPress={() => onImport()}
      />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  link: { alignSelf: 'center' },
});
