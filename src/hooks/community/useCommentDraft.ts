import { useState } from 'react';

import {
  MAX_COMMENT_LENGTH,
  getExcessLengthMessage,
  isValidContentText,
} from '@/domain/community/contentRules';
import { getFailureMessage } from '@/services/community/communityErrors';
import { createCommentSender } from '@/services/community/createCommentSender';

import { useCommunityMutation } from './useCommunityMutation';
import { useCommunityServices } from './useCommunityServices';

interface CommentDraft {
  text: string;
  errorMessage: string | undefined;
  isValid: boolean;
  isSending: boolean;
  changeText: (text: string) => void;
  sendComment: () => void;
}

export function useCommentDraft(postId: string, onSent: () => void): CommentDraft {
  const services = useCommunityServices();
  const [sender] = useState(() => createCommentSender(services, postId));
  const [text, setText] = useState('');
  const mutation = useCommunityMutation({
    sendRequest: (_, sentText: string) => sender.sendComment(sentText),
    updateCache: (cache, comment) => cache.addComment(comment),
    onSuccess: (comment) => {
      // Keeps whatever was typed while the request was in flight.
      setText((currentText) => currentText.replace(comment.text, '').trimStart());
      onSent();
    },
  });

  function changeText(newText: string): void {
    setText(newText);
    if (mutation.isError) mutation.reset();
    if (newText === '') sender.resetAttempt();
  }

  return {
    text,
    errorMessage: mutation.isError
      ? getFailureMessage(mutation.error)
      : getExcessLengthMessage(text, MAX_COMMENT_LENGTH),
    isValid: isValidContentText(text, MAX_COMMENT_LENGTH),
    isSending: mutation.isPending,
    changeText,
    sendComment: () => mutation.mutate(text.trim()),
  };
}
