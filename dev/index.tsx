import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import { defineBackgroundTask } from '@/services/device/createDeviceBackgroundTask';
import { runBackgroundBackup } from '@/store/backup/runBackgroundBackup';
import { colors } from '@/theme';

import { DesktopPreview } from './browser/DesktopPreview';
import { isDesktopWindow } from './browser/isDesktopWindow';
import { createDevServices } from './createDevServices';
import { Faults } from './Faults';
import { DevMenu } from './menu/DevMenu';

const faults = new Faults();
const servicesPromise = createDevServices(faults);

function DevApp(): ReactNode {
  const services = use(servicesPromise);
  return (
    <>
      <App services={services} />
      <DevMenu services={services} faults={faults} />
    </>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
});

defineBackgroundTask(async () => runBackgroundBackup(await servicesPromise));
registerRootComponent(() => (
  <View style={styles.root}>
    <Suspense>{isDesktopWindow() ? <DesktopPreview /> : <DevApp />}</Suspense>
  </View>
));
