import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ConnectionButton } from '@/components/weighIn/ConnectionButton';
import { getGreeting } from '@/domain/measurements/timePhrases';
import { useCurrentTime } from '@/hooks/useClock';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SPACING, useTheme } from '@/theme';

// The header width, at the default text size, below which "Good afternoon" is truncated.
const MIN_GREETING_WIDTH = 320;

export const HomeHeader = memo(function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const profile = useSelectedProfile();
  const now = useCurrentTime();
  const { fontScale } = useWindowDimensions();
  const [isNarrow, setIsNarrow] = useState(false);

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsNarrow(nativeEvent.layout.width < MIN_GREETING_WIDTH * fontScale)
      }
      style={styles.header}
    >
      <ProfileSwitcher style={styles.flexible}>
        <View style={styles.flexible}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {isNarrow ? 'Hello' : getGreeting(now)}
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
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
