import Ban from 'lucide-react-native/icons/ban';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet, toProfileOption, type SheetOption } from '@/components/form/OptionSheet';
import { PROFILE_LIMIT_TEXT } from '@/components/profiles/profileLimitText';
import { getTargetId, type Assignment, type TargetId } from '@/domain/importExport/assignPeople';
import type { FilePerson } from '@/domain/importExport/prepareHistory';
import { toNonBreakingText } from '@/domain/text/toNonBreakingText';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import { formatCount } from '@/domain/units/numberFormatting';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';

const NEW_PROFILE_OPTION: SheetOption = {
  id: 'new',
  title: 'New profile',
  subtitle: 'With the details in the file',
  icon: UserPlus,
};
const SKIP_OPTION: SheetOption = { id: 'skip', title: 'Don’t import', icon: Ban };

interface AssignmentRowProps {
  assignment: Assignment;
  isOnlyPerson: boolean;
  /** False if the existing profiles and those that the import creates reach the limit. */
  canAddProfile: boolean;
  onChoose: (targetId: TargetId) => void;
}

function getPersonLabel({ name, heightCm }: FilePerson, formatter: UnitFormatter): string | null {
  return name ?? (heightCm === null ? null : `Height ${formatter.formatHeight(heightCm)}`);
}

/** One person of the file, with the profile that receives their rows. */
export const AssignmentRow = ({
  assignment: { person, target },
  isOnlyPerson,
  canAddProfile,
  onChoose,
}: AssignmentRowProps): ReactElement => {
  const navigation = useAppNavigation();
  const formatter = useUnitFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options = useProfiles().map(toProfileOption);
  if (person.profile && (canAddProfile || target?.kind === 'new')) options.push(NEW_PROFILE_OPTION);
  if (!isOnlyPerson) options.push(SKIP_OPTION);
  const selectedOption = options.find(({ id }) => id === getTargetId(target));

  const personLabel = getPersonLabel(person, formatter);
  const middleWeightKg = person.rows[Math.floor(person.rows.length / 2)]?.row.weightKg ?? null;
  const weightText = toNonBreakingText(formatter.formatMetric('weightKg', middleWeightKg));
  const details = `${formatCount(person.rows.length, 'row')} · around ${weightText}`;
  const targetText =
    target?.kind === 'existing' ? `Import to ${target.profile.name}` : selectedOption?.title;
  const subtitle = targetText ? `${details}\n${targetText}` : details;
  const content =
    isOnlyPerson && personLabel === null && selectedOption
      ? { title: selectedOption.title, leading: selectedOption.leading }
      : { title: personLabel ?? 'No name', subtitle };

  function handleAddProfile(): void {
    setIsSheetVisible(false);
    navigation.navigate('ProfileEdit');
  }

  return (
    <>
      <ListRow {...content} onPress={() => setIsSheetVisible(true)}>
        {selectedOption ? null : (
          <View>
            <Badge label="Choose" tone="high" />
          </View>
        )}
      </ListRow>
      <OptionSheet
        title="Whose rows are these?"
        subtitle={personLabel === null ? details : `${personLabel} · ${details}`}
        options={options}
        selectedId={selectedOption?.id}
        isVisible={isSheetVisible}
        onSelect={onChoose}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button
            label={canAddProfile ? 'Add profile' : PROFILE_LIMIT_TEXT}
            variant="secondary"
            icon={UserPlus}
            isDisabled={!canAddProfile}
            onPress={handleAddProfile}
          />
        }
      />
    </>
  );
};
