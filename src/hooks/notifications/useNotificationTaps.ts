import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useOpenGoal } from '@/hooks/goals/useOpenGoal';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import type { NotificationData } from '@/services/device/NotificationService';

/** Opens the post, the goal or Home for a tapped notification. Must mount after the stack. */
export function useNotificationTaps(): void {
  const { notificationService } = useServices();
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const openGoal = useOpenGoal();

  const handleTap = useEffectEvent((data: NotificationData) => {
    if (data.type === 'post') {
      // `navigate` would reuse an open Post Detail, together with its comment draft.
      navigation.dispatch(StackActions.push('PostDetail', { postId: data.postId }));
    } else if (data.type === 'goal' && profiles.some(({ id }) => id === data.profileId)) {
      openGoal(data.profileId);
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  });

  useEffect(
    () => notificationService.subscribeToTaps((data) => handleTap(data)),
    [notificationService],
  );
}
