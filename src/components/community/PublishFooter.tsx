import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getFailureMessage } from '@/services/community/communityErrors';
import { usePublishStore } from '@/store/publishStore';

interface PublishFooterProps {
  error: Error | null;
  isPublishing: boolean;
  isDisabled: boolean;
  onPublish: () => void;
}

export const PublishFooter = ({
  error,
  isPublishing,
  isDisabled,
  onPublish,
}: PublishFooterProps): ReactElement => {
  const uploadProgress = usePublishStore((state) => state.uploadProgress);
  const errorMessage = error ? getFailureMessage(error) : undefined;
  useAnnouncement(errorMessage);

  return (
    <>
      {errorMessage ? (
        <Notice
          icon={TriangleAlert}
          tone="error"
          title="Publishing didn’t finish. Your draft is saved."
          message={errorMessage}
        />
      ) : null}
      {isPublishing ? (
        <>
          <AppText
            variant="label"
            color="textSecondary"
          >{`Uploading… ${Math.round(uploadProgress * 100)}%`}</AppText>
          <ProgressBar label="Upload progress" progress={uploadProgress} />
        </>
      ) : null}
      <Button
        label="Publish"
        isLoading={isPublishing}
        isDisabled={isDisabled}
        onPress={onPublish}
      />
    </>
  );
};
