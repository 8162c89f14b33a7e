import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ConnectionButton } from '@/components/weighIn/ConnectionButton';
import { getGreeting } from '@/domain/measurements/timePhrases';
import { useCurrentTime } from '@/hooks/measurements/useCurrentTime';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SPACING, useTheme } from '@/theme';

export const HomeHeader = (): ReactElement => {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const profile = useSelectedProfile();
  const greeting = getGreeting(useCurrentTime());

  return (
    <View style={styles.header}>
      <ProfileSwitcher style={styles.flexible}>
        <View style={styles.flexible}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {greeting}
          </AppText>
          <View style={styles.nameRow}>
            <AppText variant="section" numberOfLines={1} style={styles.name}>
              {profile.name}
            </AppText>
            <View>
              <ChevronDown size={18} color={colors.text} />
            </View>
          </View>
        </View>
      </ProfileSwitcher>
      <ConnectionButton />
      <IconButton
        icon={Plus}
        label="Enter a weight"
        onPress={() => navigation.navigate('WeightEntry')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
