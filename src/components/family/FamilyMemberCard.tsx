import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Quantity } from '@/components/common/Quantity';
import { SyncBadge } from '@/components/common/SyncBadge';
import { Touchable } from '@/components/common/Touchable';
import { SyncFailureNotice } from '@/components/measurements/SyncFailureNotice';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { describeProfile } from '@/domain/profiles/describeProfile';
import { formatRelativeDay } from '@/domain/time/dateFormatting';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { retryFailedRow } from '@/services/database/outbox';
import type { ProfileSummary } from '@/services/database/profiles';
import { PROFILES_TABLE } from '@/services/database/tableNames';
import { SPACING } from '@/theme';

interface FamilyMemberCardProps {
  profile: ProfileSummary;
  onPress: () => void;
}

export const FamilyMemberCard = ({ profile, onPress }: FamilyMemberCardProps): ReactElement => {
  const { id, name, isOwner, lastWeightKg, lastTakenAt, syncState, syncError } = profile;
  const formatter = useUnitFormatter();
  const retry = useDatabaseMutation((transaction) =>
    retryFailedRow(transaction, PROFILES_TABLE, id),
  );
  const now = new Date();

  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint="Edits this profile" onPress={() => onPress()}>
        <ListRow
          title={name}
          subtitle={describeProfile(profile, formatter, now)}
          leading={<ProfileAvatar profile={profile} />}
          value={isOwner ? 'You' : undefined}
          hasChevron
        />
        <Divider />
        <View style={styles.summary}>
          <View style={styles.weight}>
            {lastWeightKg === null ? null : (
              <Quantity
                variant="section"
                parts={formatter.getQuantityParts('weightKg', lastWeightKg)}
              />
            )}
            <AppText variant="caption" color="textMuted">
              {lastTakenAt === null
                ? 'No weigh-ins yet'
                : formatRelativeDay(new Date(lastTakenAt), now)}
            </AppText>
          </View>
          <SyncBadge syncState={syncState} />
        </View>
      </Touchable>
      {syncState === 'failed' ? (
        <SyncFailureNotice syncError={syncError} onRetry={retry.mutate} />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  weight: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
