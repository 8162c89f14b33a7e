import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/common/ListGroup';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TimeField } from '@/components/form/TimeField';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '@/hooks/notifications/useNotificationPermission';
import { useUpdateNotificationPrefs } from '@/hooks/notifications/useNotificationPrefs';
import { SPACING } from '@/theme';
import type { NotificationPrefs } from '@/types/preferences';

interface NotificationSwitchesProps {
  prefs: NotificationPrefs;
}

export const NotificationSwitches = ({ prefs }: NotificationSwitchesProps): ReactElement => {
  const updatePrefs = useUpdateNotificationPrefs();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  function handleToggle(key: 'reminderOn' | 'communityOn' | 'goalOn', isOn: boolean): void {
    updatePrefs({ [key]: isOn });
    if (isOn && permission === 'requestable') requestPermission();
  }

  return (
    <>
      <ListGroup title="Reminder" footnote="The same time each day gives the clearest trend.">
        <SwitchRow
          icon={AlarmClock}
          title="Daily weigh-in reminder"
          subtitle="A nudge to step on the scale"
          isOn={prefs.reminderOn}
          onChange={(isOn) => handleToggle('reminderOn', isOn)}
        />
        {prefs.reminderOn ? (
          <TimeField
            label="Reminder time"
            value={prefs.reminderTime}
            onChange={(reminderTime) => updatePrefs({ reminderTime })}
            style={styles.timeField}
          />
        ) : null}
      </ListGroup>
      <ListGroup title="Updates" footnote="Your choices apply to every phone on this account.">
        <SwitchRow
          icon={MessageCircle}
          title="Community activity"
          subtitle="Likes and comments on your posts"
          isOn={prefs.communityOn}
          onChange={(isOn) => handleToggle('communityOn', isOn)}
        />
        <SwitchRow
          icon={Flag}
          title="Goal reached"
          subtitle="When one of you hits their target"
          isOn={prefs.goalOn}
          onChange={(isOn) => handleToggle('goalOn', isOn)}
        />
      </ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  timeField: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
