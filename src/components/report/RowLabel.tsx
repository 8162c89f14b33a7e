import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ReportRow } from '@/domain/statistics/reportRows';
import { MAX_TABLE_FONT_SCALE } from '@/hooks/report/useTableLayout';
import { RADIUS, SPACING, TONE_ROLES, useTheme } from '@/theme';

import { RowButton, type TableRowProps } from './RowButton';

interface RowCaptionProps {
  row: ReportRow;
}

const RowCaption = ({ row: { entry } }: RowCaptionProps): ReactElement | null => {
  const { colors } = useTheme();

  // SyncBadge is too wide for the label column.
  if (entry.syncState !== 'synced') {
    const { foreground, background } = TONE_ROLES[entry.syncState === 'failed' ? 'error' : 'high'];
    return (
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <AppText variant="tiny" color={foreground} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
          not synced
        </AppText>
      </View>
    );
  }
  if (entry.kind === 'measurement' || entry.measurementCount === 1) return null;
  return (
    <AppText
      variant="tiny"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
    >
      {`${entry.measurementCount} weigh-ins`}
    </AppText>
  );
};

/** A row's day or time, above its sync badge or its number of measurements. */
export const RowLabel = memo(function RowLabel(props: TableRowProps): ReactElement {
  const { row } = props;

  return (
    <RowButton
      {...props}
      aria-label={row.spokenText}
      accessibilityHint={
        row.entry.kind === 'measurement' ? 'Opens the measurement' : 'Opens the day'
      }
      style={styles.button}
    >
      <AppText variant="label" maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} style={styles.label}>
        {row.label}
      </AppText>
      <RowCaption row={row} />
    </RowButton>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'flex-start', justifyContent: 'center', paddingLeft: SPACING.md },
  label: { fontSize: 14 },
  badge: { marginLeft: -7, paddingHorizontal: 5, paddingVertical: 1, borderRadius: RADIUS.full },
});
