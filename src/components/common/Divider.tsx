import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';

export const Divider = (): ReactElement => <View style={useStyles().divider} />;

const useStyles = createStylesHook(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
