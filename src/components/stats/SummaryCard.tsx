import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Quantity } from '@/components/common/Quantity';
import { joinQuantityParts, type QuantityPart } from '@/domain/units/createUnitFormatter';
import { SPACING, createStylesHook } from '@/theme';

interface SummaryCardProps {
  items: { label: string; parts: QuantityPart[] }[];
}

/** Labelled quantities side by side. */
export const SummaryCard = ({ items }: SummaryCardProps): ReactElement => {
  const styles = useStyles();
  const hasCompoundQuantity = items.some(({ parts }) => parts.length > 1);

  return (
    <Card hasPadding={false} style={styles.card}>
      {items.map(({ label, parts }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${joinQuantityParts(parts)}`}
          style={[styles.item, index > 0 && styles.separator]}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <Quantity
            parts={parts}
            variant={hasCompoundQuantity ? 'button' : 'heading'}
            style={styles.quantity}
          />
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: SPACING.md },
  item: { flex: 1, alignItems: 'center' },
  separator: { borderLeftWidth: 1, borderColor: colors.border },
  quantity: { textAlign: 'center' },
}));
