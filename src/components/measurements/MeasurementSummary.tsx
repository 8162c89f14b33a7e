import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Quantity } from '@/components/common/Quantity';
import { SyncBadge } from '@/components/common/SyncBadge';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { SPACING } from '@/theme';
import type { Measurement, MeasurementSource } from '@/types/measurement';
import type { Profile } from '@/types/profile';
import type { WithSyncState } from '@/types/sync';

import { CompositionBar } from './CompositionBar';
import { NoteSheet } from './NoteSheet';

const SOURCE_LABELS: Record<MeasurementSource, string> = {
  scale: 'From the scale',
  manual: 'Typed in',
  import: 'Imported',
};

interface MeasurementSummaryProps {
  measurement: WithSyncState<Measurement>;
  profile: Profile;
}

export const MeasurementSummary = ({
  measurement,
  profile,
}: MeasurementSummaryProps): ReactElement => {
  const formatter = useUnitFormatter();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { weightKg, source, syncState, note } = measurement;

  return (
    <>
      <ListGroup>
        <View style={styles.summary}>
          <View style={styles.origin}>
            <ProfileAvatar profile={profile} size={24} />
            <AppText variant="label" color="textSecondary" style={styles.originText}>
              {profile.name} · {SOURCE_LABELS[source]}
            </AppText>
          </View>
          <View style={styles.weight}>
            <Quantity parts={formatter.getQuantityParts('weightKg', weightKg)} variant="display" />
            <SyncBadge syncState={syncState} />
          </View>
          <CompositionBar measurement={measurement} />
        </View>
        <ListRow
          icon={NotebookPen}
          title={note ? 'Note' : 'Add a note'}
          subtitle={note ?? undefined}
          onPress={() => setIsEditingNote(true)}
        />
      </ListGroup>
      {isEditingNote ? (
        <NoteSheet measurement={measurement} onClose={() => setIsEditingNote(false)} />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: 14 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  originText: { flex: 1 },
  weight: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
