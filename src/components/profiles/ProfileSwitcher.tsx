import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';

import { ProfileAvatar } from './ProfileAvatar';
import { ProfileSwitcherSheet } from './ProfileSwitcherSheet';

interface ProfileSwitcherProps {
  style?: StyleProp<ViewStyle>;
  /** Shown after the avatar, inside the button. */
  children?: ReactNode;
}

/** The selected profile's avatar as a button that opens the list of profiles. */
export const ProfileSwitcher = memo(function ProfileSwitcher({
  style,
  children,
}: ProfileSwitcherProps): ReactElement {
  const profile = useSelectedProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${profile.name}, switch profile`}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.button, style]}
      >
        <ProfileAvatar profile={profile} />
        {children}
      </Touchable>
      <ProfileSwitcherSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
