import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  BRAND_COLORS,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  createStylesHook,
  useTheme,
  type ColorRole,
} from '@/theme';
import type { IconComponent } from '@/types/icon';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'text' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onBrand',
  secondary: 'text',
  tinted: 'accent',
  text: 'accent',
  destructive: 'error',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement => {
  const styles = useStyles();
  const labelColor = useTheme().colors[LABEL_COLORS[variant]];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {variant === 'primary' ? (
        <LinearGradient
          colors={BRAND_COLORS.buttonGradient}
          start={{ x: 0, y: 0.4 }}
          end={{ x: 1, y: 0.6 }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {Icon ? <Icon size={18} color={labelColor} /> : null}
        <AppText
          variant={size === 'compact' ? 'bodyStrong' : 'button'}
          color={LABEL_COLORS[variant]}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={labelColor} style={StyleSheet.absoluteFill} />
      ) : null}
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    paddingVertical: SPACING.sm,
    overflow: 'hidden',
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.lg },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: BRAND_COLORS.buttonGradient[0] },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentTint },
  text: { paddingHorizontal: SPACING.sm },
  destructive: { backgroundColor: colors.errorTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
