import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ReportEntry, ReportRow } from '@/domain/statistics/reportRows';
import { MAX_TABLE_FONT_SCALE } from '@/hooks/report/useTableLayout';
import { RADIUS, TONE_ROLES, useTheme } from '@/theme';

import { RowButton } from './RowButton';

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

interface RowLabelProps {
  row: ReportRow;
  onOpenEntry: (entry: ReportEntry) => void;
}

/** A row's day or time, above its sync badge or its number of measurements. */
export const RowLabel = memo(function RowLabel({ row, onOpenEntry }: RowLabelProps): ReactElement {
  return (
    <RowButton
      aria-label={row.spokenText}
      accessibilityHint={
        row.entry.kind === 'measurement' ? 'Opens the measurement' : 'Opens the day'
      }
      onPress={() => onOpenEntry(row.entry)}
    >
      <AppText variant="label" maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} style={styles.label}>
        {row.label}
      </AppText>
      <RowCaption row={row} />
    </RowButton>
  );
});

const styles = StyleSheet.create({
  label: { fontSize: 14 },
  badge: { marginLeft: -7, paddingHorizontal: 5, paddingVertical: 1, borderRadius: RADIUS.full },
});
