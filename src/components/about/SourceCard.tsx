import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { METRIC_BASIS_LABELS, type MetricBasis } from '@/constants/metrics';
import { SPACING } from '@/theme';
import type { IconComponent } from '@/types/icon';

interface SourceCardProps {
  icon: IconComponent;
  title: string;
  basis: MetricBasis;
  entries: readonly { label: string; text: string }[];
}

export const SourceCard = ({ icon, title, basis, entries }: SourceCardProps): ReactElement => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <IconTile icon={icon} />
      <View style={styles.title}>
        <AppText role="heading" variant="button">
          {title}
        </AppText>
        <Badge label={METRIC_BASIS_LABELS[basis]} />
      </View>
    </View>
    {entries.map(({ label, text }) => (
      <View key={label}>
        <AppText variant="label">{label}</AppText>
        <AppText color="textSecondary" selectable>
          {text}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
