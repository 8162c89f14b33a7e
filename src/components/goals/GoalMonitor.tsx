export const GoalMonitor = (): null => null;
