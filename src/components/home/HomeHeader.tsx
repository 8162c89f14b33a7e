import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ConnectionButton } from '@/components/weighIn/ConnectionButton';
import { getGreeting } from '@/domain/measurements/timePhrases';
import { useCurrentTime } from '@/hooks/useClock';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SPACING } from '@/theme';

// The header width, at the default text size, below which "Good afternoon" is truncated.
const MIN_GREETING_WIDTH = 320;
const CHEVRON = (
  <View>
    <AppIcon icon={ChevronDown} size={18} color="text" />
  </View>
);

export const HomeHeader = memo(function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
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
          <View style={styles.line}>
            <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.text}>
              {isNarrow ? 'Hello' : getGreeting(now)}
            </AppText>
            {isNarrow ? CHEVRON : null}
          </View>
          <View style={styles.line}>
            <AppText
              variant={isNarrow ? 'bodyStrong' : 'section'}
              numberOfLines={1}
              style={styles.text}
            >
              {profile.name}
            </AppText>
            {isNarrow ? null : CHEVRON}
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
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
