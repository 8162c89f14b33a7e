import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowContent } from '@/components/common/RowContent';
import { useTimePhrases } from '@/hooks/measurements/useTimePhrases';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { acceptOfferedReading, dismissOfferedReading, useWeighInStore } from '@/store/weighInStore';
import { SPACING } from '@/theme';

/** Offers the result that the scale took without the phone, if there is one. */
export const OfferedReadingCard = (): ReactElement | null => {
  const formatter = useUnitFormatter();
  const timePhrases = useTimePhrases();
  const reading = useWeighInStore((state) => state.offeredReading);
  useAnnouncement(reading ? 'Your scale has a new reading' : undefined);
  if (reading === null) return null;

  return (
    <Card style={styles.card}>
      <RowContent
        icon={Weight}
        title={`Your scale has a reading of ${formatter.formatWeight(reading.weightKg)}`}
        subtitle={`${timePhrases.formatRelativeTime(reading)}\nTaken without this phone`}
      />
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          variant="secondary"
          size="compact"
          onPress={dismissOfferedReading}
          style={styles.action}
        />
        <Button label="Save" size="compact" onPress={acceptOfferedReading} style={styles.action} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
