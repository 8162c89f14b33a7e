import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ConnectionButton } from '@/components/weighIn/ConnectionButton';
import { getGreeting } from '@/domain/measurements/timePhrases';
import { useCurrentTime } from '@/hooks/useClock';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { RADIUS, SPACING, createStylesHook } from '@/theme';

// The header width, at the default text size, below which "Good afternoon" is truncated.
const MIN_GREETING_WIDTH = 320;

export const HomeHeader = memo(function HomeHeader(): ReactElement {
  const styles = useStyles();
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
        {isNarrow ? (
          <View style={styles.avatarBadge}>
            <AppIcon icon={ChevronDown} size={13} color="text" />
          </View>
        ) : null}
        <View style={styles.flexible}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {isNarrow ? 'Hello' : getGreeting(now)}
          </AppText>
          <View style={styles.nameRow}>
            <AppText
              variant={isNarrow ? 'bodyStrong' : 'section'}
              numberOfLines={1}
              style={styles.name}
            >
              {profile.name}
            </AppText>
            {isNarrow ? null : (
              <View>
                <AppIcon icon={ChevronDown} size={18} color="text" />
              </View>
            )}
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

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
  // Overlaps the bottom right of the avatar, so that the chevron takes no width from the name.
  avatarBadge: {
    position: 'absolute',
    left: 29,
    bottom: 0,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
