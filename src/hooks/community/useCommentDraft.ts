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

/** Keeps the part of `currentText` that was typed while the request was in flight. */
function removeSentText(currentText: string, sentText: string): string {
  const trimmedText = currentText.trimStart();
  if (!trimmedText.startsWith(sentText)) return currentText;
  return trimmedText.slice(sentText.length).trimStart();
}

export function useCommentDraft(postId: string, onSent: () => void): CommentDraft {
  const services = useCommunityServices();
  const [sender] = useState(() => createCommentSender(services, postId));
  const [text, setText] = useState('');
  const mutation = useCommunityMutation({
    sendRequest: (_, sentText: string) => sender.sendComment(sentText),
    updateCache: (cache, comment) => cache.addComment(comment),
    onSuccess: (comment) => {
      setText((currentText) => removeSentText(currentText, comment.text));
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
