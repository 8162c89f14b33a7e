import { Fragment, type ReactElement } from 'react';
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

/** A large number with a small unit. Its text content is "72.4 kg" or "18.2 %". */
export const Quantity = ({
  parts,
  variant = 'value',
  color = 'text',
  unitColor = 'textMuted',
  style,
}: QuantityProps): ReactElement => {
  const unitStyle: TextStyle = {
    color: useTheme().colors[unitColor],
    fontFamily: FONT_FAMILY.medium,
    fontSize: Math.max(MIN_UNIT_FONT_SIZE, TYPOGRAPHY[variant].fontSize * UNIT_FONT_RATIO),
    letterSpacing: 0,
  };

  return (
    <AppText variant={variant} color={color} style={style}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {value}
          {unit ? (
            <Text style={unitStyle}>{index < parts.length - 1 ? ` ${unit} ` : ` ${unit}`}</Text>
          ) : null}
        </Fragment>
      ))}
    </AppText>
  );
};
