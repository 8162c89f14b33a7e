export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { input: 12, card: 16, sheet: 24, full: 999 } as const;

export const SHADOW = {
  card: '0 1px 3px rgba(18, 35, 42, 0.05)',
  floating: '0 8px 24px rgba(8, 22, 27, 0.16)',
} as const;

export const MIN_TOUCH_SIZE = 44;

export const TAB_BAR_HEIGHT = 64;
