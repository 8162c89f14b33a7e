import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import Table from 'lucide-react-native/icons/table-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, type LayoutRectangle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { FONT_FAMILY, useTheme } from '@/theme';
import type { IconComponent } from '@/types/icon';
import type { TabParamList } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Home: House,
  Report: Table,
  Stats: ChartLine,
  Community: UsersRound,
  Me: CircleUserRound,
};

/** iOS maps the `tab` role to no accessibility trait, so VoiceOver would read plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
  onLayout: (layout: LayoutRectangle) => void;
}

export const TabBarButton = ({
  name,
  isSelected,
  onPress,
  onLayout,
}: TabBarButtonProps): ReactElement => {
  const { colors } = useTheme();
  const Icon = TAB_ICONS[name];
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={(event) => onLayout(event.nativeEvent.layout)}
      style={styles.button}
    >
      <Icon size={22} color={colors[color]} strokeWidth={isSelected ? 2.2 : 1.8} />
      <AppText variant="tiny" color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
        {name}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { minWidth: 44, fontFamily: FONT_FAMILY.semibold, textAlign: 'center' },
});
