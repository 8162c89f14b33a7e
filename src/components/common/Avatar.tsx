import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { BRAND_COLORS, FONT_FAMILY, RADIUS, createStylesHook } from '@/theme';

interface AvatarProps {
  name: string;
  photo?: ImageSource | null;
  size?: number;
}

function selectAvatarColor(name: string): string | undefined {
  const codeUnitSum = name.split('').reduce((sum, unit) => sum + unit.charCodeAt(0), 0);
  return BRAND_COLORS.avatars[codeUnitSum % BRAND_COLORS.avatars.length];
}

/** Decorative: the adjacent text or the enclosing control names the person. */
export const Avatar = ({ name, photo, size = 44 }: AvatarProps): ReactElement => {
  const styles = useStyles();
  const [initial = ''] = name.trim();

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: selectAvatarColor(name) },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.4 }]}>
        {initial.toUpperCase()}
      </Text>
      {photo ? (
        <Image source={photo} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  initial: { color: colors.onBrand, fontFamily: FONT_FAMILY.bold },
}));
