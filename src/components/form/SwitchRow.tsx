import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { RowContent, type RowContentProps } from '@/components/common/RowContent';
import { BRAND_COLORS, useTheme } from '@/theme';

interface SwitchRowProps extends Omit<RowContentProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const SwitchRow = ({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <RowContent {...contentProps}>
      <Switch
        accessibilityLabel={contentProps.title}
        hitSlop={12}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.onBrand}
        trackColor={{ false: colors.borderStrong, true: BRAND_COLORS.switchTrack }}
      />
    </RowContent>
  );
};
