import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RowContent } from '@/components/common/RowContent';
import { Skeleton } from '@/components/common/Skeleton';
import { Touchable } from '@/components/common/Touchable';
import { calculateGoalPercent, formatRemainingWeight } from '@/domain/goals/goalProgress';
import { useGoalStatusQuery } from '@/hooks/goals/useGoalStatusQuery';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { SPACING, useTheme } from '@/theme';

const CARD_HEIGHT = 66;

/** The selected profile's goal progress, or an invitation to set a goal. Opens Goal. */
export const GoalProgressCard = memo(function GoalProgressCard(): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useUnitFormatter();
  const { colors } = useTheme();
  const profileId = useSelectedProfile().id;
  const { data: status, isError } = useGoalStatusQuery(profileId);
  const openGoal = (): void => navigation.navigate('Goal', { profileId });
  const chevron = <ChevronRight size={16} color={colors.textMuted} />;

  if (status === undefined && !isError) return <Skeleton height={CARD_HEIGHT} />;

  if (!status?.goal) {
    const title = isError ? 'Goal couldn’t be loaded' : 'Set a goal';
    const subtitle = isError ? 'Open it to try again.' : 'See when you’ll get there.';
    return (
      <Touchable aria-label={title} onPress={openGoal}>
        <Card hasPadding={false} style={styles.card}>
          <RowContent icon={Flag} title={title} subtitle={subtitle}>
            {chevron}
          </RowContent>
        </Card>
      </Touchable>
    );
  }

  const { goal } = status;
  const currentKg = status.latestWeightKg ?? goal.startKg;
  const percent = calculateGoalPercent(goal, currentKg);
  const remainingText = formatRemainingWeight(goal, currentKg, formatter);
  const targetText = formatter.formatWeight(goal.targetKg);

  return (
    <Touchable
      aria-label={`Goal ${targetText}, ${percent}% done, ${remainingText}`}
      onPress={openGoal}
    >
      <Card hasPadding={false} style={[styles.card, styles.progressCard]}>
        <View style={styles.row}>
          <View style={styles.labels}>
            <View style={styles.row}>
              <Flag size={16} color={colors.accent} />
              <AppText variant="bodyStrong">{remainingText}</AppText>
            </View>
            <AppText
              variant="caption"
              color="textMuted"
            >{`${percent}% · goal ${targetText}`}</AppText>
          </View>
          {chevron}
        </View>
        <ProgressBar label="Goal progress" progress={percent / 100} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  progressCard: { gap: SPACING.sm, paddingVertical: SPACING.md },
  labels: {
    flex: 1,
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
