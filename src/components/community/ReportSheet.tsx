import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { RadioRow } from '@/components/form/RadioRow';
import { Sheet } from '@/components/overlay/Sheet';
import { useReportPost } from '@/hooks/community/usePostMutations';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getFailureMessage } from '@/services/community/communityErrors';
import type { ReportReason } from '@/services/community/types';

const REASON_OPTIONS: { reason: ReportReason; title: string }[] = [
  { reason: 'spam', title: 'Spam or advertising' },
  { reason: 'harassment', title: 'Bullying or harassment' },
  { reason: 'inappropriate', title: 'Inappropriate content' },
  { reason: 'harmful_advice', title: 'Harmful health advice' },
  { reason: 'other', title: 'Something else' },
];

interface ReportSheetProps {
  postId: string;
  isVisible: boolean;
  onReported: () => void;
  onCancel: () => void;
}

export const ReportSheet = ({
  postId,
  isVisible,
  onReported,
  onCancel,
}: ReportSheetProps): ReactElement => {
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const mutation = useReportPost(postId);
  const errorMessage = mutation.isError ? getFailureMessage(mutation.error) : undefined;
  useAnnouncement(errorMessage);

  function handleSend(): void {
    if (selectedReason) mutation.mutate(selectedReason, { onSuccess: onReported });
  }

  function handleCancel(): void {
    if (mutation.isPending) return;
    mutation.reset();
    onCancel();
  }

  return (
    <Sheet
      title="Report this post"
      subtitle="It leaves your feed right away. The author isn’t told who reported it."
      isVisible={isVisible}
      onClose={handleCancel}
      footer={
        <>
          {errorMessage ? (
            <AppText role="alert" variant="caption" color="error">
              {errorMessage}
            </AppText>
          ) : null}
          <Button
            label="Send report"
            isLoading={mutation.isPending}
            isDisabled={selectedReason === null}
            onPress={handleSend}
          />
        </>
      }
    >
      <ListGroup title="What’s wrong with it?" role="radiogroup">
        {REASON_OPTIONS.map(({ reason, title }) => (
          <RadioRow
            key={reason}
            title={title}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};
