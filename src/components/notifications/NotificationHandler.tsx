export const NotificationHandler = (): null => null;
