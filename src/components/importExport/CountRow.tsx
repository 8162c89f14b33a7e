import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { CHEVRON_SIZE, ListRow } from '@/components/common/ListRow';
import { formatNumber } from '@/domain/units/numberFormatting';
import type { Tone } from '@/theme';
import type { IconComponent } from '@/types/icon';

export interface CountRowProps {
  title: string;
  icon: IconComponent;
  /** Applies when `count` is above zero. */
  tone: Tone;
  count: number;
  onPress?: () => void;
}

export const CountRow = ({ title, icon, tone, count, onPress }: CountRowProps): ReactElement => (
  <ListRow
    title={title}
    leading={<IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} />}
    onPress={onPress}
  >
    <AppText variant="button" color={count > 0 ? 'text' : 'textMuted'}>
      {formatNumber(count, 0)}
    </AppText>
    {onPress ? null : <View style={styles.chevronSpacer} />}
  </ListRow>
);

const styles = StyleSheet.create({
  chevronSpacer: { width: CHEVRON_SIZE },
});
