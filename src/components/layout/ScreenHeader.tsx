import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

interface ScreenHeaderProps {
  title: string;
  /** One `IconButton`, shown after the title. */
  children?: ReactNode;
}

/** The header of a stack screen: back button and centred title. */
export const ScreenHeader = ({ title, children }: ScreenHeaderProps): ReactElement => {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      <AppText
        role="heading"
        variant="section"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
