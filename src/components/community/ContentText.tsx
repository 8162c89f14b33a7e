import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { isRightToLeft } from '@/domain/community/textLayout';

interface ContentTextProps {
  text: string;
  maxLineCount?: number;
}

/** A member's text, aligned by its own writing direction. */
export const ContentText = ({ text, maxLineCount }: ContentTextProps): ReactElement => (
  <AppText numberOfLines={maxLineCount} style={isRightToLeft(text) && styles.rightToLeft}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
