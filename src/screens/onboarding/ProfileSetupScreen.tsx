import Info from 'lucide-react-native/icons/info';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { ProfileFields } from '@/components/profiles/ProfileFields';
import { MEDICAL_NOTICE } from '@/constants/medicalNotice';
import { useCreateProfile } from '@/hooks/profiles/useCreateProfile';
import { useProfileForm } from '@/hooks/profiles/useProfileForm';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/types/navigation';

export const ProfileSetupScreen = ({
  navigation,
}: StackScreenProps<'ProfileSetup'>): ReactElement => {
  const { sessionManager } = useServices();
  const form = useProfileForm();
  const creation = useCreateProfile();
  const scrollViewRef = useRef<ScrollView>(null);

  function handleContinue(): void {
    const submitForm = form.handleSubmit(
      (input) => creation.mutate(input),
      () => scrollViewRef.current?.scrollTo({ y: 0 }),
    );
    void submitForm();
  }

  return (
    <Screen
      header={
        <OnboardingHeader stepNumber={1} title="About you">
          <Button
            label="Sources"
            variant="tinted"
            size="compact"
            onPress={() => navigation.navigate('Sources')}
          />
        </OnboardingHeader>
      }
      footer={
        <Button
          label="Continue"
          isLoading={creation.isPending || creation.isSuccess}
          onPress={handleContinue}
        />
      }
      scrollViewRef={scrollViewRef}
    >
      <AppText color="textSecondary">We use this to work out your body composition.</AppText>
      <ProfileFields control={form.control} />
      <Notice icon={Info} tone="neutral" message={MEDICAL_NOTICE} />
      <Button
        label="Use another email"
        variant="text"
        size="compact"
        onPress={() => void sessionManager.signOut()}
      />
    </Screen>
  );
};
