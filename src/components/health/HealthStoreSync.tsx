export const HealthStoreSync = (): null => null;
