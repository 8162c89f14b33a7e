import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { RADIUS, createStylesHook, useTheme } from '@/theme';

import { WHEEL_PADDING, WHEEL_ROW_HEIGHT } from './WheelColumn';

interface WheelSheetProps {
  title: string;
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** `WheelColumn` elements. */
  children: ReactNode;
}

export const WheelSheet = ({
  title,
  isVisible,
  onConfirm,
  onClose,
  children,
}: WheelSheetProps): ReactElement => {
  const styles = useStyles();
  const opaqueColor = useTheme().colors.background;
  const transparentColor = `${opaqueColor}00`;

  function handleDone(): void {
    onConfirm();
    onClose();
  }

  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Done" onPress={handleDone} />}
    >
      <View style={styles.wheels}>
        <View style={styles.selection} />
        {children}
        <LinearGradient
          colors={[opaqueColor, transparentColor, transparentColor, opaqueColor]}
          locations={[0, 0.3, 0.7, 1]}
          style={styles.fade}
        />
      </View>
    </Sheet>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  wheels: { height: 2 * WHEEL_PADDING + WHEEL_ROW_HEIGHT, flexDirection: 'row' },
  selection: {
    position: 'absolute',
    top: WHEEL_PADDING,
    width: '100%',
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
  fade: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
}));
