import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SyncBadge } from '@/components/common/SyncBadge';
import { Touchable } from '@/components/common/Touchable';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { describeProfile } from '@/domain/profiles/describeProfile';
import { useOwnerProfile } from '@/hooks/profiles/useProfiles';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { useSyncStore } from '@/store/syncStore';
import { SPACING } from '@/theme';

interface OwnerCardProps {
  onPress: () => void;
}

export const OwnerCard = ({ onPress }: OwnerCardProps): ReactElement => {
  const owner = useOwnerProfile();
  const formatter = useUnitFormatter();
  const hasFailedRows = useSyncStore((state) => state.failedCount > 0);

  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        <ProfileAvatar profile={owner} size={56} />
        <View style={styles.text}>
          <AppText variant="section" numberOfLines={2}>
            {owner.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describeProfile(owner, formatter, new Date())}
          </AppText>
          {hasFailedRows ? (
            <View style={styles.badge}>
              <SyncBadge syncState="failed" />
            </View>
          ) : null}
        </View>
        <AppText variant="label" color="accent">
          Account
        </AppText>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
