import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DialCard } from '@/components/brand/DialCard';
import { AppText } from '@/components/common/AppText';
import { Quantity } from '@/components/common/Quantity';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { SPACING } from '@/theme';

// The needle covers half of the remaining arc per this weight, so no weight reaches the end.
const HALF_ARC_WEIGHT_KG = 60;

interface DialFaceProps {
  /** Null shows zero without a needle. */
  weightKg: number | null;
  caption: string;
  chips: ReactNode;
  /** Gives every digit the same width. */
  isCounting?: boolean;
}

export const DialFace = ({
  weightKg,
  caption,
  chips,
  isCounting = false,
}: DialFaceProps): ReactElement => {
  const parts = useUnitFormatter().getQuantityParts('weightKg', weightKg ?? 0);
  const position = weightKg === null ? null : 1 - 0.5 ** (weightKg / HALF_ARC_WEIGHT_KG);

  return (
    <DialCard position={position} chips={chips}>
      <AppText variant="caption" color="onBrandMuted" style={styles.caption}>
        {caption}
      </AppText>
      <Quantity
        parts={parts}
        variant="dial"
        color="onBrand"
        unitColor="onBrandMuted"
        style={[isCounting && styles.tabular, parts.length > 1 && styles.compact]}
      />
    </DialCard>
  );
};

const styles = StyleSheet.create({
  caption: { marginTop: SPACING.xs },
  tabular: { fontVariant: ['tabular-nums'] },
  compact: { fontSize: 48, letterSpacing: -1.8 },
});
