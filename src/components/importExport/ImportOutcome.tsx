import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { StateCard } from '@/components/common/StateCard';
import { ROW_AVATAR_SIZE } from '@/components/form/OptionSheet';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { formatCount } from '@/domain/units/numberFormatting';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ImportResult } from '@/services/importExport/importHistory';
import { useSyncStore } from '@/store/syncStore';

import { ImportLayout } from './ImportLayout';

interface ImportOutcomeProps {
  result: ImportResult;
  unreadableCount: number;
  onUndo: () => void;
}

function describeOmissions(duplicateCount: number, unreadableCount: number): string {
  const counts = [];
  if (duplicateCount > 0) counts.push(formatCount(duplicateCount, 'duplicate'));
  if (unreadableCount > 0) counts.push(formatCount(unreadableCount, 'unreadable row'));
  return counts.length > 0 ? ` We left out ${counts.join(' and ')}.` : '';
}

export const ImportOutcome = ({
  result,
  unreadableCount,
  onUndo,
}: ImportOutcomeProps): ReactElement => {
  const navigation = useAppNavigation();
  const isSyncing = useSyncStore((state) => state.isServerReachable && state.pendingCount > 0);
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const { measurementIds, createdProfileIds, countsByProfile, duplicateCount } = result;
  const countText = formatCount(measurementIds.length, 'measurement');
  const profilesText =
    createdProfileIds.length > 0 ? ` and ${formatCount(createdProfileIds.length, 'profile')}` : '';
  useAnnouncement(`${countText} added`);

  return (
    <ImportLayout footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <StateCard
        icon={CircleCheck}
        tone="normal"
        title={`${countText} added`}
        message={`Your history is now in Report and Stats.${describeOmissions(duplicateCount, unreadableCount)}`}
      >
        <Button
          label="Undo import"
          variant="secondary"
          icon={Undo2}
          onPress={() => setIsConfirmingUndo(true)}
        />
      </StateCard>
      <ListGroup>
        {countsByProfile.map(({ profile, measurementCount }) => (
          <ListRow
            key={profile.id}
            title={profile.name}
            subtitle={formatCount(measurementCount, 'measurement')}
            value={createdProfileIds.includes(profile.id) ? 'New profile' : undefined}
            leading={<ProfileAvatar profile={profile} size={ROW_AVATAR_SIZE} />}
          />
        ))}
      </ListGroup>
      <OfflineBanner />
      {isSyncing ? (
        <Notice icon={CloudUpload} message="Saving to your account in the background." />
      ) : null}
      <ConfirmDialog
        title="Undo this import?"
        message={`This removes the ${countText}${profilesText} that it added. Everything else stays.`}
        confirmLabel="Remove"
        cancelLabel="Keep"
        isDestructive
        isVisible={isConfirmingUndo}
        onConfirm={onUndo}
        onCancel={() => setIsConfirmingUndo(false)}
      />
    </ImportLayout>
  );
};
