import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { isLongText } from '@/domain/community/textLayout';

import { ContentText } from './ContentText';

const COLLAPSED_LINE_COUNT = 4;

interface PostSummaryProps {
  text: string;
  onOpenPost: () => void;
}

/** The text of a post in the feed. A tap expands a long text, and otherwise opens the post. */
export const PostSummary = ({ text, onOpenPost }: PostSummaryProps): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isLongText(text) && !isExpanded;

  return (
    <Touchable onPress={isCollapsed ? () => setIsExpanded(true) : onOpenPost}>
      <ContentText text={text} maxLineCount={isCollapsed ? COLLAPSED_LINE_COUNT : undefined} />
      {isCollapsed ? (
        <AppText variant="bodyStrong" color="accent">
          Read more
        </AppText>
      ) : null}
    </Touchable>
  );
};
