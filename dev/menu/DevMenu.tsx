import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { Services } from '@/services/Services';
import { startApp } from '@/store/startApp';
import { showErrorToast } from '@/store/toastSlice';
import type { AppThunk } from '@/store/types';
import { colors, radii, sizes, spacing } from '@/theme';

import { FrameAccuracyCheckHost } from './FrameAccuracyCheckHost';
import { FAULT_LABELS, type FaultName, type Faults } from '../Faults';
import { loadLargeLibrary } from '../sampleData/loadLargeLibrary';
import { loadLargeSheet } from '../sampleData/loadLargeSheet';
import { loadSampleSheets } from '../sampleData/loadSampleSheets';
import { loadSampleVideos } from '../sampleData/loadSampleVideos';

const DATA_SETS = [
  { title: 'Load sample data', loaders: [loadSampleVideos, loadSampleSheets] },
  { title: 'Load 1,000 videos', loaders: [loadLargeLibrary] },
  { title: 'Load a 5,000 × 1,000 sheet', loaders: [loadLargeSheet] },
];

const TOP_INSET = initialWindowMetrics?.insets.top ?? 0;

function FaultRow({ name, faults }: { name: FaultName; faults: Faults }): ReactNode {
  const isActive = useSyncExternalStore(faults.subscribe, () => faults.isActive(name));
  return (
    <SwitchRow
      title={FAULT_LABELS[name]}
      testID={`fault-${name}`}
      isOn={isActive}
      onChange={(isOn) => faults.setActive(name, isOn)}
    />
  );
}

export function DevMenu({ services, faults }: { services: Services; faults: Faults }): ReactNode {
  const [view, setView] = useState<'closed' | 'menu' | 'frameAccuracy'>('closed');

  const [loadDataSet, isLoading] = useExclusiveAction(async (loaders: (() => AppThunk)[]) => {
    const store = await startApp(services);
    try {
      for (const loader of loaders) await store.dispatch(loader());
    } catch (error) {
      store.dispatch(showErrorToast(error, String(error)));
    }
    setView('closed');
  });

  if (view === 'frameAccuracy') {
    return <FrameAccuracyCheckHost services={services} onClose={() => setView('closed')} />;
  }

  if (view === 'closed') {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        testID="dev-menu"
        hitSlop={spacing.sm}
        style={styles.handle}
        onPress={() => setView('menu')}
      >
        <AppText variant="captionStrong" color="onSurfaceMuted" style={styles.handleLabel}>
          DEV
        </AppText>
      </Pressable>
    );
  }

  return (
    <View style={styles.panel} testID="dev-menu-panel">
      <View style={styles.header}>
        <AppText variant="title">Dev menu</AppText>
        <IconButton
          icon="close"
          label="Close dev menu"
          variant="filled"
          onPress={() => setView('closed')}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionLabel>Data</SectionLabel>
        <ListGroup>
          {DATA_SETS.map(({ title, loaders }) => (
            <ListRow
              key={title}
              title={title}
              disabled={isLoading}
              onPress={() => loadDataSet(loaders)}
            />
          ))}
        </ListGroup>
        <SectionLabel>Device</SectionLabel>
        <ListGroup>
          <ListRow title="Frame accuracy check" onPress={() => setView('frameAccuracy')} />
        </ListGroup>
        <SectionLabel>Faults</SectionLabel>
        <ListGroup>
          {(Object.keys(FAULT_LABELS) as FaultName[]).map((name) => (
            <FaultRow key={name} name={name} faults={faults} />
          ))}
        </ListGroup>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: TOP_INSET,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
  handleLabel: { fontSize: 9, lineHeight: 12, letterSpacing: 1 },
  panel: { position: 'absolute', inset: 0, paddingTop: TOP_INSET, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
  },
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxxl },
});
