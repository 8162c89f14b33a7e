import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Each weight is a family of its own: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = StyleSheet.create({
  dial: { fontFamily: FONT_FAMILY.bold, fontSize: 64, lineHeight: 74, letterSpacing: -2.5 },
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1.4 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  value: { fontFamily: FONT_FAMILY.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  section: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  button: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof TYPOGRAPHY;
