export const WeighInListener = (): null => null;
