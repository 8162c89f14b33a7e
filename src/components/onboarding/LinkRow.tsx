import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

interface LinkRowProps {
  links: { label: string; onPress: () => void }[];
}

export const LinkRow = ({ links }: LinkRowProps): ReactElement => (
  <View style={styles.row}>
    {links.map(({ label, onPress }) => (
      <Touchable key={label} onPress={onPress} style={styles.link}>
        <AppText variant="label" color="accent">
          {label}
        </AppText>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
