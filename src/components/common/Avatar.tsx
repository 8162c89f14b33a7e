import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { BRAND_COLORS, FONT_FAMILY, RADIUS, createStylesHook } from '@/theme';

interface AvatarProps {
  name: string;
  photo?: ImageSource | null;
  size?: number;
  colorIndex?: number;
}

function hashText(text: string): number {
  return text.split('').reduce((sum, codeUnit) => sum + codeUnit.charCodeAt(0), 0);
}

/** Decorative: the adjacent text or the enclosing control names the person. */
export const Avatar = ({
  name,
  photo,
  size = 44,
  colorIndex = hashText(name),
}: AvatarProps): ReactElement => {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  const backgroundColor = BRAND_COLORS.avatars[colorIndex % BRAND_COLORS.avatars.length];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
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
