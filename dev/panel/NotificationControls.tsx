import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { RadioRow } from '@/components/form/RadioRow';
import type {
  NotificationData,
  NotificationPermission,
} from '@/services/device/NotificationService';

import type { SectionProps } from './SectionProps';

const PERMISSION_OPTIONS: { value: NotificationPermission; label: string }[] = [
  { value: 'requestable', label: 'Not requested' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
];

export const NotificationControls = ({
  controls: { notificationService },
}: SectionProps): ReactElement => {
  const { permission, reminderTime } = useStore(notificationService.store);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleTap(type: NotificationData['type']): void {
    setErrorMessage(undefined);
    notificationService
      .tapSampleNotification(type)
      .catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <>
      <ListGroup title="Notification permission" role="radiogroup">
        {PERMISSION_OPTIONS.map(({ value, label }) => (
          <RadioRow
            key={value}
            title={label}
            isSelected={value === permission}
            onSelect={() => notificationService.store.setState({ permission: value })}
          />
        ))}
      </ListGroup>
      <ListGroup title="Tap a notification" footnote={errorMessage}>
        <ListRow
          title="Reminder"
          subtitle={reminderTime ? `Scheduled daily at ${reminderTime}` : 'Not scheduled'}
          onPress={() => handleTap('reminder')}
        />
        <ListRow
          title="Like or comment"
          subtitle="On the newest post"
          onPress={() => handleTap('post')}
        />
        <ListRow title="Goal reached" subtitle="By the owner" onPress={() => handleTap('goal')} />
      </ListGroup>
    </>
  );
};
