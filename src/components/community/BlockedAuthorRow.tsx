import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowContent } from '@/components/common/RowContent';
import { useUnblockAuthor } from '@/hooks/community/useBlocks';
import type { BlockedAuthor } from '@/services/community/types';
import { SPACING } from '@/theme';

import { AuthorAvatar } from './AuthorAvatar';

interface BlockedAuthorRowProps {
  author: BlockedAuthor;
}

export const BlockedAuthorRow = ({ author }: BlockedAuthorRowProps): ReactElement => {
  const { mutate: unblockAuthor, isPending } = useUnblockAuthor(author);

  return (
    <Card hasPadding={false} style={styles.card}>
      <RowContent
        title={author.name}
        leading={<AuthorAvatar name={author.name} photoPath={author.thumb} />}
      >
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${author.name}`}
          variant="tinted"
          size="compact"
          isLoading={isPending}
          onPress={unblockAuthor}
        />
      </RowContent>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
});
