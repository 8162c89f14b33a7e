export const DemoSection = (): null => null;
