import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmailForm } from '@/components/onboarding/EmailForm';
import { LegalConsent } from '@/components/onboarding/LegalConsent';
import { SessionEndNotice } from '@/components/onboarding/SessionEndNotice';
import { SignInHeader } from '@/components/onboarding/SignInHeader';
import { useBottomInset } from '@/hooks/useBottomInset';
import { RADIUS, SPACING, createStylesHook } from '@/theme';
import type { LegalDocumentId, StackScreenProps } from '@/types/navigation';

export const SignInScreen = ({ navigation }: StackScreenProps<'SignIn'>): ReactElement => {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<ScrollView>(null);

  // Runs on each layout, so the form stays visible when the keyboard opens.
  function scrollToForm(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function openDocument(documentId: LegalDocumentId): void {
    navigation.navigate('LegalDocument', { documentId });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused ? <StatusBar style="light" /> : null}
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToForm}
        contentContainerStyle={styles.content}
      >
        <SignInHeader />
        <View style={[styles.form, { paddingBottom: bottomInset }]}>
          <AppText role="heading" variant="heading">
            Sign in or create an account
          </AppText>
          <SessionEndNotice />
          <EmailForm onCodeSent={(email) => navigation.navigate('VerifyCode', { email })} />
          <LegalConsent onOpenDocument={openDocument} />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  form: {
    gap: SPACING.lg,
    paddingHorizontal: 20,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
