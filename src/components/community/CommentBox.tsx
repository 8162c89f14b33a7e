import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { InputFrame } from '@/components/form/InputFrame';
import { DiscardChangesDialog } from '@/components/overlay/DiscardChangesDialog';
import { MAX_COMMENT_LENGTH, getContentLength } from '@/domain/community/contentRules';
import { useCommentDraft } from '@/hooks/community/useCommentDraft';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { FONT_FAMILY, RADIUS, SPACING, createStylesHook, useTheme } from '@/theme';

import { CharacterCounter } from './CharacterCounter';

const CONTROL_HEIGHT = 48;
const SINGLE_LINE_HEIGHT = 25;
const MIN_COUNTED_LENGTH = 400;

interface CommentBoxProps {
  postId: string;
  isOffline: boolean;
  inputRef: Ref<TextInput>;
  onSent: () => void;
}

export const CommentBox = ({
  postId,
  isOffline,
  inputRef,
  onSent,
}: CommentBoxProps): ReactElement => {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { text, errorMessage, isValid, isSending, changeText, sendComment } = useCommentDraft(
    postId,
    onSent,
  );
  const [isFocused, setIsFocused] = useState(false);
  const length = getContentLength(text);
  useAnnouncement(errorMessage);

  return (
    <>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      ) : null}
      {length >= MIN_COUNTED_LENGTH && !errorMessage ? (
        <CharacterCounter text={text} maxLength={MAX_COMMENT_LENGTH} />
      ) : null}
      <View style={styles.row}>
        <InputFrame isFocused={isFocused} hasError={Boolean(errorMessage)} style={styles.frame}>
          <TextInput
            ref={inputRef}
            aria-label="Comment"
            placeholder={isOffline ? 'Go online to comment' : 'Add a comment'}
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            hitSlop={SPACING.md}
            multiline
            readOnly={isOffline && text === ''}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={1.3}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            style={[styles.input, text === '' && styles.emptyInput]}
          />
        </InputFrame>
        <Touchable
          aria-label="Send comment"
          aria-busy={isSending}
          disabled={!isValid || isSending}
          onPress={sendComment}
          style={styles.sendButton}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.surface} />
          ) : (
            <ArrowUp size={22} color={colors.surface} />
          )}
        </Touchable>
      </View>
      <DiscardChangesDialog hasUnsavedChanges={length > 0} />
    </>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  frame: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  input: {
    flex: 1,
    minHeight: SINGLE_LINE_HEIGHT,
    maxHeight: 100,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    textAlignVertical: 'top',
    // InputFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A multiline input does not always shrink when its value is cleared from code.
  emptyInput: { height: SINGLE_LINE_HEIGHT },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
