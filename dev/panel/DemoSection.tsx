import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SPACING } from '@/theme';

import type { SectionProps } from './SectionProps';

export const DemoSection = ({ controls }: SectionProps): ReactElement => {
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handlePress(): void {
    setIsSigningIn(true);
    setErrorMessage(null);
    controls
      .signInToDemoAccount()
      .catch((error: Error) => setErrorMessage(`The demo sign-in failed: ${error.message}`))
      .finally(() => setIsSigningIn(false));
  }

  return (
    <View style={styles.section}>
      <Button
        label="Sign in as demo family"
        variant="tinted"
        icon={Users}
        isLoading={isSigningIn}
        onPress={handlePress}
      />
      <AppText
        variant="caption"
        color={errorMessage ? 'error' : 'textSecondary'}
        align="center"
        aria-live="polite"
      >
        {errorMessage ?? 'A new account: four people, two years of data'}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
