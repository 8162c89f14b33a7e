import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { AddProfileRow } from '@/components/measurements/AddProfileRow';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { Sheet } from '@/components/overlay/Sheet';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import type { RankedProfile } from '@/domain/profiles/profileMatching';
import { useTimePhrases } from '@/hooks/measurements/useTimePhrases';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { ProfileSummary } from '@/services/database/profiles';
import type { PendingAssignment } from '@/services/weighIn/WeighInState';
import { assignReading, closeChooser, discardReading } from '@/store/weighInStore';
import { SPACING } from '@/theme';

function getSubtitle(candidateCount: number): string {
  if (candidateCount === 0) return 'Nobody’s last weight is close to this.';
  return candidateCount === 1
    ? 'Choose who was on the scale.'
    : 'It could be more than one person.';
}

/** Asks whose `reading` it is. Closing the sheet leaves the reading unassigned. */
export const ProfileChooser = ({ reading, rankedProfiles }: PendingAssignment): ReactElement => {
  const formatter = useUnitFormatter();
  const timePhrases = useTimePhrases();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const weightText = formatter.formatWeight(reading.weightKg);
  const candidates = rankedProfiles.filter(({ isCandidate }) => isCandidate);
  const otherProfiles = rankedProfiles.filter(({ isCandidate }) => !isCandidate);
  const hasCandidates = candidates.length > 0;

  function handleClose(): void {
    closeChooser(reading.id);
  }

  function formatLastWeight({ lastWeightKg, lastTakenAt }: ProfileSummary): string {
    if (lastWeightKg === null || lastTakenAt === null) return 'No measurements yet';
    return `${formatter.formatWeight(lastWeightKg)} ${timePhrases.formatDay(new Date(lastTakenAt))}`;
  }

  function renderProfile({ profile }: RankedProfile<ProfileSummary>): ReactElement {
    return (
      <ListRow
        key={profile.id}
        title={profile.name}
        subtitle={formatLastWeight(profile)}
        leading={<ProfileAvatar profile={profile} size={36} />}
        onPress={() => assignReading(reading.id, profile.id)}
      />
    );
  }

  return (
    <>
      <Sheet
        title={`Whose ${weightText} is this?`}
        subtitle={getSubtitle(candidates.length)}
        isVisible={!isConfirmingDiscard}
        onClose={handleClose}
        footer={
          <View style={styles.actions}>
            <Button
              label="Discard"
              variant="secondary"
              onPress={() => setIsConfirmingDiscard(true)}
              style={styles.action}
            />
            <Button
              label="Decide later"
              variant="secondary"
              onPress={handleClose}
              style={styles.action}
            />
          </View>
        }
      >
        {hasCandidates ? <ListGroup>{candidates.map(renderProfile)}</ListGroup> : null}
        <ListGroup title={hasCandidates ? 'Someone else' : undefined}>
          {otherProfiles.map(renderProfile)}
          <AddProfileRow unassignedReadingId={reading.id} onNavigate={handleClose} />
        </ListGroup>
      </Sheet>
      <ConfirmDialog
        title="Discard this reading?"
        message={`${weightText} won’t be saved to anyone.`}
        confirmLabel="Discard reading"
        isDestructive
        isVisible={isConfirmingDiscard}
        onConfirm={() => discardReading(reading.id)}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
