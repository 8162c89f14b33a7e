import type { NotificationService } from '@/services/device/NotificationService';

export function createNotificationService(): NotificationService {
  return {};
}
