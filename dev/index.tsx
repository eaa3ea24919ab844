import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Fragment, type ReactNode, Suspense, use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { App } from '@/App';
import { defineBackgroundTask } from '@/services/device/createDeviceBackgroundTask';
import { runBackgroundBackup } from '@/store/backup/runBackgroundBackup';
import { colors } from '@/theme';

import { PreviewLayout } from './browser/PreviewLayout';
import { createDevServices } from './createDevServices';
import { Faults } from './Faults';
import { DevMenu } from './menu/DevMenu';

const faults = new Faults();
const servicesPromise = createDevServices(faults);
const Layout = Platform.OS === 'web' ? PreviewLayout : Fragment;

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
    <Layout>
      <Suspense>
        <DevApp />
      </Suspense>
    </Layout>
  </View>
));
