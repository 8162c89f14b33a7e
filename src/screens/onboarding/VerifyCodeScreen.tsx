import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CODE_LENGTH, CodeInput } from '@/components/onboarding/CodeInput';
import { ResendCodeButton } from '@/components/onboarding/ResendCodeButton';
import { SignInFailureNotice } from '@/components/onboarding/SignInFailureNotice';
import { useSignInRequest } from '@/hooks/onboarding/useSignInRequest';
import { useServices } from '@/hooks/useServices';
import { startSignIn } from '@/services/api/auth';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme';
import type { StackScreenProps } from '@/types/navigation';

const INVALID_CODE_ERROR = 'That code is wrong or has expired. Check it, or send a new one.';

export const VerifyCodeScreen = ({ route }: StackScreenProps<'VerifyCode'>): ReactElement => {
  const { email } = route.params;
  const { httpClient, sessionManager } = useServices();
  const verification = useSignInRequest();
  const resend = useSignInRequest();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  function verifyCode(completeCode: string): void {
    verification.sendRequest(() => sessionManager.signIn(email, completeCode));
  }

  function handleCodeChange(nextCode: string): void {
    setCode(nextCode);
    verification.clearFailure();
  }

  function resendCode(): void {
    resend.sendRequest(async () => {
      await startSignIn(httpClient, email);
      handleCodeChange('');
      setResendCount(resendCount + 1);
      showToast('We sent a new code.');
    });
  }

  return (
    <Screen header={<ScreenHeader title="Check your email" />} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <IconTile icon={MailOpen} size="large" />
        <AppText color="textSecondary" align="center">
          {'We sent a 6-digit code to\n'}
          <AppText variant="bodyStrong">{email}</AppText>
          {'\nIt works for 10 minutes.'}
        </AppText>
      </View>
      <CodeInput
        value={code}
        onChange={handleCodeChange}
        onComplete={verifyCode}
        error={verification.failure === 'invalidCode' ? INVALID_CODE_ERROR : undefined}
      />
      <SignInFailureNotice failure={verification.failure} onRetry={() => verifyCode(code)} />
      <SignInFailureNotice failure={resend.failure} onRetry={resendCode} />
      <View>
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
        <ResendCodeButton key={resendCount} isLoading={resend.isPending} onPress={resendCode} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  introduction: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.sm },
});
