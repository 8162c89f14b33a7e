import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { DialCard } from '@/components/brand/DialCard';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Quantity } from '@/components/common/Quantity';
import { Sheet } from '@/components/overlay/Sheet';
import { formatCalendarDate } from '@/domain/time/dateFormatting';
import { useOpenGoal } from '@/hooks/goals/useOpenGoal';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { BRAND_COLORS } from '@/theme';
import type { Goal } from '@/types/goal';

interface GoalReachedSheetProps {
  goal: Goal;
  onClose: () => void;
}

export const GoalReachedSheet = ({ goal, onClose }: GoalReachedSheetProps): ReactElement | null => {
  const formatter = useUnitFormatter();
  const openGoal = useOpenGoal();
  const profile = useProfiles().find(({ id }) => id === goal.profileId);
  if (profile === undefined) return null;

  const changeText = formatter.formatChange('weightKg', goal.startKg, goal.targetKg);

  function handleSetGoal(): void {
    onClose();
    openGoal(goal.profileId);
  }

  return (
    <Sheet
      isVisible
      title={`You did it, ${profile.name}!`}
      subtitle="You reached your target weight."
      onClose={onClose}
      footer={
        <>
          <Button label="Done" onPress={onClose} />
          <Button label="Set a new goal" variant="text" size="compact" onPress={handleSetGoal} />
        </>
      }
    >
      <DialCard
        position={1}
        chips={
          <Badge
            tone="onBrand"
            label={`${changeText} since ${formatCalendarDate(goal.startDate)}`}
          />
        }
      >
        <Trophy size={40} color={BRAND_COLORS.activeTick} />
        <Quantity
          parts={formatter.getQuantityParts('weightKg', goal.targetKg)}
          variant="display"
          color="onBrand"
          unitColor="onBrandMuted"
        />
      </DialCard>
    </Sheet>
  );
};
