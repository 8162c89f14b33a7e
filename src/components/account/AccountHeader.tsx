import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { useOwnerProfile } from '@/hooks/profiles/useProfiles';
import { useSession } from '@/hooks/useSession';
import { SPACING } from '@/theme';

export const AccountHeader = (): ReactElement => {
  const owner = useOwnerProfile();
  const { email } = useSession();

  return (
    <View style={styles.header}>
      <ProfileAvatar profile={owner} size={80} />
      <View style={styles.text}>
        <AppText variant="heading" align="center">
          {owner.name}
        </AppText>
        <AppText color="textMuted" align="center" selectable>
          {email}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  text: { alignSelf: 'stretch' },
});
