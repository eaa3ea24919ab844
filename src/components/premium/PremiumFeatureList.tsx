import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PremiumFeature } from '@/domain/entitlement/access';
import { SOLO_FIELD_RANGES } from '@/domain/solo/soloFields';
import { colors, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';

const FEATURES: { id: PremiumFeature; icon: IconName; title: string; description: string }[] = [
  {
    id: 'compare',
    icon: 'git-compare',
    title: 'Compare',
    description: 'Two attempts side by side, in sync',
  },
  {
    id: 'solo',
    icon: 'person',
    title: 'Longer solo sessions',
    description: `Up to ${SOLO_FIELD_RANGES.clipCount.max} clips in a row`,
  },
  {
    id: 'backup',
    icon: 'cloud-done',
    title: 'Cloud backup',
    description: 'Your videos and marks, kept safe',
  },
  {
    id: 'csvExport',
    icon: 'share',
    title: 'CSV export',
    description: 'Open your sheets in any spreadsheet',
  },
];

type PremiumFeatureListProps = { firstFeature?: PremiumFeature; isUnlocked?: boolean };

export function PremiumFeatureList({
  firstFeature,
  isUnlocked = false,
}: PremiumFeatureListProps): ReactNode {
  const features = [
    ...FEATURES.filter(({ id }) => id === firstFeature),
    ...FEATURES.filter(({ id }) => id !== firstFeature),
  ];
  return (
    <ListGroup>
      {features.map(({ id, icon, title, description }) => (
        <View key={id} accessible style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="label" color="onSurfaceMuted">
              {description}
            </AppText>
          </View>
          {isUnlocked && <Icon name="checkmark-circle" color="success" />}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flex: 1 },
});
