import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MAX_POST_LENGTH, type PostDraft } from '@/domain/community/contentRules';
import { usePushPermissionPrompt } from '@/hooks/notifications/usePushPermissionPrompt';
import { useDraftForm } from '@/hooks/community/useDraftForm';
import { useIsDraftInFeed } from '@/hooks/community/useIsDraftInFeed';
import { usePublishPost } from '@/hooks/community/usePublishPost';

import { AudienceNotice } from './AudienceNotice';
import { CountedTextField } from './CountedTextField';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftPhotosField } from './DraftPhotosField';
import { PublishFooter } from './PublishFooter';

interface PostComposerProps {
  initialDraft: PostDraft;
  isFirstPost: boolean;
}

export const PostComposer = ({ initialDraft, isFirstPost }: PostComposerProps): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToTextField = (): void => scrollViewRef.current?.scrollToEnd();
  const promptForPermission = usePushPermissionPrompt('communityOn');
  const { isPublishing, error, publishPost, clearError } = usePublishPost(
    isFirstPost ? promptForPermission : undefined,
  );
  const form = useDraftForm(initialDraft, publishPost, scrollToTextField);
  const isDraftInFeed = useIsDraftInFeed();
  const hasDraft = form.text !== '' || form.photos.length > 0 || isDraftInFeed;

  const handleKeyboardShow = useEffectEvent(() => {
    // On a small screen, the error would cover the text field.
    clearError();
    scrollToTextField();
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <ScreenHeader title="New post">
          {hasDraft && !isPublishing ? <DiscardDraftButton /> : null}
        </ScreenHeader>
      }
      footer={
        <PublishFooter
          error={error}
          isPublishing={isPublishing}
          isDisabled={form.isPicking}
          onPublish={form.submitDraft}
        />
      }
    >
      {isDraftInFeed ? (
        <Notice
          icon={Info}
          tone="low"
          title="Your earlier try got through"
          message="This post is already in the feed. Publishing again replaces it. To keep it as it is, discard this draft."
        />
      ) : (
        <AudienceNotice isFirstPost={isFirstPost} />
      )}
      <DraftPhotosField form={form} isDisabled={isPublishing} />
      <CountedTextField
        label="Your story"
        placeholder="A walk, a meal, a small win…"
        value={form.text}
        maxLength={MAX_POST_LENGTH}
        error={form.textError}
        isDisabled={isPublishing}
        onChangeText={form.changeText}
      />
      <AppText variant="caption" color="textMuted">
        Drafts are saved on this phone.
      </AppText>
    </Screen>
  );
};
