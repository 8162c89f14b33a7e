import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useCountdown } from '@/hooks/useCountdown';
import { SPACING } from '@/theme';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Shows a countdown instead of the button for `RESEND_DELAY_SECONDS` after it mounts. */
export const ResendCodeButton = ({ isLoading, onPress }: ResendCodeButtonProps): ReactElement => {
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);

  if (remainingSeconds > 0) {
    return (
      <AppText color="textMuted" align="center" style={styles.countdown}>
        {`Send a new code in ${remainingSeconds} s`}
      </AppText>
    );
  }
  return <Button label="Send a new code" variant="text" isLoading={isLoading} onPress={onPress} />;
};

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.lg },
});
