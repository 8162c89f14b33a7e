import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { getContentLength } from '@/domain/community/contentRules';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export const CharacterCounter = ({ text, maxLength }: CharacterCounterProps): ReactElement => {
  const length = getContentLength(text);

  return (
    <AppText variant="caption" color={length > maxLength ? 'error' : 'textMuted'} align="right">
      {`${length} / ${maxLength}`}
    </AppText>
  );
};
