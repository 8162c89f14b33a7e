import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/form/TextField';
import { useSignInRequest } from '@/hooks/onboarding/useSignInRequest';
import { useServices } from '@/hooks/useServices';
import { startSignIn } from '@/services/api/auth';

import { SignInFailureNotice } from './SignInFailureNotice';

const EMAIL_ERROR = 'Enter an email address like you@example.com.';
const REJECTED_EMAIL_ERROR = 'We couldn’t send a code to that address. Check it for typos.';
const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().email(EMAIL_ERROR).max(254, EMAIL_ERROR),
});

interface EmailFormProps {
  onCodeSent: (email: string) => void;
}

export const EmailForm = ({ onCodeSent }: EmailFormProps): ReactElement => {
  const { httpClient } = useServices();
  const { isPending, failure, sendRequest } = useSignInRequest();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });
  const rejectionError = failure === 'rejectedEmail' ? REJECTED_EMAIL_ERROR : undefined;

  const submitForm = form.handleSubmit(({ email }) =>
    sendRequest(async () => {
      await startSignIn(httpClient, email);
      onCodeSent(email);
    }),
  );

  return (
    <>
      <SignInFailureNotice failure={failure} onRetry={submitForm} />
      <TextField
        label="Email"
        icon={Mail}
        placeholder="you@example.com"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        error={fieldState.error?.message ?? rejectionError}
      />
      <Button label="Email me a code" isLoading={isPending} onPress={submitForm} />
    </>
  );
};
