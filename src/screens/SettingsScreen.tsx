import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BackupSection } from '@/components/backup/BackupSection';
import { DataSection } from '@/components/backup/DataSection';
import { FrameRateRow } from '@/components/settings/FrameRateRow';
import { PremiumSection } from '@/components/settings/PremiumSection';
import { StorageRow } from '@/components/settings/StorageRow';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TabScreen } from '@/components/ui/TabScreen';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { sizes, spacing } from '@/theme';

export function SettingsScreen(): ReactNode {
  const { contentInset } = useTabBarLayout();
  return (
    <TabScreen title="Settings">
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}>
        <PremiumSection />
        <SectionLabel>Recording</SectionLabel>
        <ListGroup>
          <FrameRateRow />
          <StorageRow />
        </ListGroup>
        <BackupSection />
        <DataSection />
        <AppText
          variant="caption"
          color="onSurfaceMuted"
          style={styles.version}
          testID="app-version"
        >
          Splitframe {Constants.expoConfig?.version}
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin },
  version: { marginTop: spacing.xl, textAlign: 'center' },
});
