import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

import { AppText } from './AppText';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

export const CHEVRON_SIZE = 18;

interface ListRowProps extends RowContentProps {
  value?: string;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export const ListRow = ({
  value,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled = false,
  children,
  ...contentProps
}: ListRowProps): ReactElement => {
  const { colors } = useTheme();
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <AppText variant="caption" color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {children}
      {hasChevron ? <ChevronRight size={CHEVRON_SIZE} color={colors.textMuted} /> : null}
    </RowContent>
  );

  if (!onPress) return content;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  value: { maxWidth: '36%' },
});
