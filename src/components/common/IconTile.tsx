import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONE_ROLES, useTheme, type Tone } from '@/theme';
import type { IconComponent } from '@/types/icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export const IconTile = ({
  icon: Icon,
  tone = 'accent',
  size = 'regular',
}: IconTileProps): ReactElement => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];

  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon size={size === 'large' ? 36 : 19} color={colors[foreground]} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 36, height: 36, borderRadius: RADIUS.input },
  large: { width: 84, height: 84, borderRadius: RADIUS.full },
});
