import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { DiscardChangesDialog } from '@/components/overlay/DiscardChangesDialog';
import { ProfileFields } from '@/components/profiles/ProfileFields';
import { useProfileForm } from '@/hooks/profiles/useProfileForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ProfileInput } from '@/types/profile';

import { ProfileLimitNote } from './ProfileLimitNote';

interface ProfileFormLayoutProps {
  title: string;
  initialProfile?: ProfileInput;
  isSaving: boolean;
  /** Closes the screen without asking about unsaved changes. */
  isComplete: boolean;
  /** Disables Save and says why. */
  isAtLimit?: boolean;
  onSubmit: (input: ProfileInput) => void;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

export const ProfileFormLayout = ({
  title,
  initialProfile,
  isSaving,
  isComplete,
  isAtLimit = false,
  onSubmit,
  notice,
  children,
}: ProfileFormLayoutProps): ReactElement => {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { control, formState, handleSubmit } = useProfileForm(initialProfile);
  const scrollViewRef = useRef<ScrollView>(null);
  const isBusy = isSaving || isComplete;

  useEffect(() => {
    // `goBack` closes the top screen, whichever screen calls it.
    if (isComplete && isFocused) navigation.goBack();
  }, [isComplete, isFocused, navigation]);

  function handleSave(): void {
    void handleSubmit(onSubmit, () => scrollViewRef.current?.scrollTo({ y: 0 }))();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          {isAtLimit && !isBusy ? <ProfileLimitNote /> : null}
          <Button label="Save" isLoading={isBusy} isDisabled={isAtLimit} onPress={handleSave} />
        </>
      }
      scrollViewRef={scrollViewRef}
    >
      {notice}
      <ProfileFields control={control} />
      {children}
      <DiscardChangesDialog hasUnsavedChanges={formState.isDirty && !isBusy} />
    </Screen>
  );
};
