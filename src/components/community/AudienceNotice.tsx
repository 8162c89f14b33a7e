import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { RowContent } from '@/components/common/RowContent';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { useOwnerProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface AudienceNoticeProps {
  isFirstPost: boolean;
}

/** Says who sees a post: in full before the first post, and in one row afterwards. */
export const AudienceNotice = ({ isFirstPost }: AudienceNoticeProps): ReactElement => {
  const navigation = useAppNavigation();
  const owner = useOwnerProfile();
  const openRules = (): void =>
    navigation.navigate('LegalDocument', { documentId: 'communityRules' });

  if (isFirstPost) {
    return (
      <Notice
        icon={Eye}
        title="What the community sees"
        message={`Every member sees your post with your name (${owner.name}) and profile photo, but never your email, family or measurements. By posting, you agree to the rules.`}
      >
        <Button label="Community rules" variant="secondary" size="compact" onPress={openRules} />
      </Notice>
    );
  }

  return (
    <RowContent
      title={owner.name}
      subtitle="Visible to all members"
      leading={<ProfileAvatar profile={owner} size={40} />}
    >
      <Button
        label="Rules"
        accessibilityLabel="Community rules"
        variant="text"
        size="compact"
        onPress={openRules}
      />
    </RowContent>
  );
};
