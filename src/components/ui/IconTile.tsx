import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, size = 44 }: { icon: IconName; size?: number }): ReactNode {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.31 }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
});
