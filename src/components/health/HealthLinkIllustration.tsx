import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandIcon } from '@/components/brand/BrandIcon';
import { createStylesHook, RADIUS, SPACING, TONE_ROLES, useTheme, type Tone } from '@/theme';
import type { IconComponent } from '@/types/icon';

const TILE_SIZE = 68;

interface HealthLinkIllustrationProps {
  /** Shown between the two app icons. */
  statusIcon: IconComponent;
  tone: Tone;
}

export const HealthLinkIllustration = ({
  statusIcon: StatusIcon,
  tone,
}: HealthLinkIllustrationProps): ReactElement => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];
  const connector = <View style={[styles.connector, { backgroundColor: colors[foreground] }]} />;

  return (
    <View aria-hidden style={styles.row}>
      <BrandIcon size={TILE_SIZE} />
      {connector}
      <View style={[styles.status, { backgroundColor: colors[background] }]}>
        <StatusIcon size={18} strokeWidth={2.5} color={colors[foreground]} />
      </View>
      {connector}
      <View style={styles.storeTile}>
        <HeartPulse size={34} color={colors.error} />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  connector: { width: 16, height: 2, borderRadius: RADIUS.full, opacity: 0.35 },
  status: { padding: SPACING.sm, borderRadius: RADIUS.full },
  storeTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 21,
    backgroundColor: colors.errorTint,
  },
}));
