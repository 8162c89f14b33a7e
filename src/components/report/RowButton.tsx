import type { ComponentProps, ReactElement } from 'react';

import { Touchable } from '@/components/common/Touchable';
import type { ReportEntry, ReportRow } from '@/domain/statistics/reportRows';
import type { TableLayout } from '@/hooks/report/useTableLayout';
import { createStylesHook } from '@/theme';

export interface TableRowProps {
  row: ReportRow;
  layout: TableLayout;
  hasSeparator: boolean;
  onOpenEntry: (entry: ReportEntry) => void;
}

/** The container of a row's label or of its values. */
export const RowButton = ({
  row,
  layout,
  hasSeparator,
  onOpenEntry,
  style,
  ...touchableProps
}: TableRowProps & ComponentProps<typeof Touchable>): ReactElement => {
  const styles = useStyles();

  return (
    <Touchable
      onPress={() => onOpenEntry(row.entry)}
      style={[style, { height: layout.rowHeight }, hasSeparator && styles.separator]}
      {...touchableProps}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  separator: { borderTopWidth: 1, borderColor: colors.border },
}));
