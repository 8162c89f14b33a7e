import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import type { IconComponent } from '@/types/icon';

/** The window width, at the default text size, below which a title would break beside its value. */
const MIN_SINGLE_LINE_WIDTH = 360;

interface SettingRowProps {
  icon: IconComponent;
  title: string;
  value?: string;
  onPress: () => void;
}

/** Shows `value` below `title` on a narrow phone or with large text. */
export const SettingRow = ({ value, ...rowProps }: SettingRowProps): ReactElement => {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  return isNarrow ? (
    <ListRow {...rowProps} subtitle={value} />
  ) : (
    <ListRow {...rowProps} value={value} />
  );
};
