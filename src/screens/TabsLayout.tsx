import { BlurTargetView } from 'expo-blur';
import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { TabBar, TABS } from '@/components/navigation/TabBar';

export function TabsLayout(): ReactNode {
  const blurTarget = useRef<ComponentRef<typeof View>>(null);
  return (
    <Tabs>
      <BlurTargetView ref={blurTarget} style={styles.fill}>
        <TabSlot style={styles.slot} />
      </BlurTargetView>
      <TabBar blurTarget={blurTarget} />
      {/* TabList declares the routes; TabBar draws them. */}
      <TabList style={styles.hidden}>
        {TABS.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
    </Tabs>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slot: { flexShrink: 1, flexBasis: 0 },
  hidden: { display: 'none' },
});
