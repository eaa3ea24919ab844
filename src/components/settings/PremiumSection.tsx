import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { describeEntitlement } from '@/domain/entitlement/describeEntitlement';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { selectEntitlement } from '@/store/entitlement/entitlementSlice';
import { restorePurchase } from '@/store/entitlement/purchaseThunks';
import { showToast } from '@/store/toastSlice';
import { colors, spacing } from '@/theme';

import { BILLING_MESSAGES } from '../premium/billingMessages';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

export function PremiumSection(): ReactNode {
  const dispatch = useAppDispatch();
  const description = describeEntitlement(useAppSelector(selectEntitlement));
  const [requestRestore, isRestoring] = useExclusiveAction(async () => {
    const outcome = await dispatch(restorePurchase());
    dispatch(showToast(BILLING_MESSAGES[outcome]));
  });

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Premium, ${description}`}
        style={styles.status}
        testID="premium-status"
        onPress={() => router.navigate('/premium')}
      >
        <IconTile icon="ribbon" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">Premium</AppText>
          <AppText variant="label" color="onSurfaceMuted">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="onSurfaceMuted" />
      </Touchable>
      <ListRow
        icon="refresh-outline"
        title="Restore purchase"
        aria-busy={isRestoring}
        trailing={isRestoring ? <ActivityIndicator color={colors.accent} /> : null}
        testID="settings-restore-purchase"
        onPress={() => requestRestore()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, borderColor: `${colors.accent}73` },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  text: { flex: 1 },
});
