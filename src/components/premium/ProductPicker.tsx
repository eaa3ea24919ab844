import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Product } from '@/services/Billing';
import { colors, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';

const PERIOD_LABELS: Record<Product['period'], string> = { month: 'Monthly', year: 'Yearly' };

type ProductPickerProps = {
  products: Product[];
  selectedId: string;
  isDisabled: boolean;
  onSelect(productId: string): void;
};

export function ProductPicker({
  products,
  selectedId,
  isDisabled,
  onSelect,
}: ProductPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.products}>
      {products.map(({ id, period, displayPrice }) => (
        <TouchableCard
          key={id}
          role="radio"
          aria-label={`${PERIOD_LABELS[period]}, ${displayPrice}`}
          aria-checked={id === selectedId}
          disabled={isDisabled}
          style={[styles.product, id === selectedId && styles.selected]}
          testID={`product-${period}`}
          onPress={() => onSelect(id)}
        >
          <AppText variant="caption" color="onSurfaceSecondary">
            {PERIOD_LABELS[period]}
          </AppText>
          <AppText variant="timeLarge" numberOfLines={1} adjustsFontSizeToFit>
            {displayPrice}
          </AppText>
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  products: { flexDirection: 'row', gap: spacing.sm },
  product: { flex: 1, paddingVertical: 10 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
