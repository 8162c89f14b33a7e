import { Fragment, memo, type ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';

import type { QuantityPart } from '@/domain/units/createUnitFormatter';
import { FONT_FAMILY, TYPOGRAPHY, useTheme, type ColorRole, type TextVariant } from '@/theme';

import { AppText } from './AppText';

const MIN_UNIT_FONT_SIZE = 13;
const UNIT_FONT_RATIO = 0.36;

interface QuantityProps {
  parts: QuantityPart[];
  variant?: TextVariant;
  color?: ColorRole;
  unitColor?: ColorRole;
  style?: StyleProp<TextStyle>;
}

interface UnitTextProps {
  text: string;
  /** The variant of the number. */
  variant: TextVariant;
  color: ColorRole;
}

const UnitText = memo(function UnitText({ text, variant, color }: UnitTextProps): ReactElement {
  const style: TextStyle = {
    color: useTheme().colors[color],
    fontFamily: FONT_FAMILY.medium,
    fontSize: Math.max(MIN_UNIT_FONT_SIZE, TYPOGRAPHY[variant].fontSize * UNIT_FONT_RATIO),
    letterSpacing: 0,
  };
  return <Text style={style}>{text}</Text>;
});

/** A large number with a small unit. Its text content is "72.4 kg" or "18.2 %". */
export const Quantity = ({
  parts,
  variant = 'value',
  color = 'text',
  unitColor = 'textMuted',
  style,
}: QuantityProps): ReactElement => (
  <AppText variant={variant} color={color} style={style}>
    {parts.map(({ value, unit }, index) => (
      <Fragment key={unit}>
        {value}
        {unit ? (
          <UnitText
            text={index < parts.length - 1 ? ` ${unit} ` : ` ${unit}`}
            variant={variant}
            color={unitColor}
          />
        ) : null}
      </Fragment>
    ))}
  </AppText>
);
