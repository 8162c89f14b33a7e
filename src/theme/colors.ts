export const LIGHT_COLORS = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  inset: '#EFEEE8',
  border: '#E5E3DB',
  borderStrong: '#C4C2B8',
  selectedSegment: '#FFFFFF',
  text: '#12232A',
  textSecondary: '#44565D',
  textMuted: '#5A6A71',
  accent: '#0B6E78',
  accentTint: '#E0F1F1',
  low: '#2563C9',
  lowTint: '#E6EEFC',
  normal: '#13795B',
  normalTint: '#E1F4EC',
  high: '#A8490A',
  highTint: '#FDEEDD',
  error: '#C0322B',
  errorTint: '#FCEBE9',
  backdrop: 'rgba(18, 35, 42, 0.55)',
  pressedOverlay: 'rgba(18, 35, 42, 0.07)',
  tabBar: 'rgba(255, 253, 250, 0.96)',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D3ECEC',
  onBrandTint: 'rgba(255, 255, 255, 0.12)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorRole, string> = {
  background: '#08161B',
  surface: '#0F2229',
  inset: '#162E36',
  border: '#1F3941',
  borderStrong: '#44626B',
  selectedSegment: '#2A4A54',
  text: '#EEF5F5',
  textSecondary: '#C2D2D5',
  textMuted: '#8FA5AA',
  accent: '#5ED3C6',
  accentTint: '#12383D',
  low: '#7FB0FF',
  lowTint: '#15294A',
  normal: '#4FD6A3',
  normalTint: '#10352C',
  high: '#FFB066',
  highTint: '#3D2A16',
  error: '#FF8A80',
  errorTint: '#3F1F20',
  backdrop: 'rgba(2, 8, 10, 0.72)',
  pressedOverlay: 'rgba(238, 245, 245, 0.09)',
  tabBar: 'rgba(15, 34, 41, 0.96)',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D3ECEC',
  onBrandTint: 'rgba(255, 255, 255, 0.12)',
};

/** Colours that are the same in the light and dark themes. */
export const BRAND_COLORS = {
  dialGradient: ['#0C2F3A', '#0B5B66', '#0F7F83'],
  buttonGradient: ['#0B4F5C', '#0D7F86'],
  progressGradient: ['#0D7F86', '#5ED3C6'],
  switchTrack: '#3DBBB0',
  activeTick: '#5ED3C6',
  inactiveTick: 'rgba(255, 255, 255, 0.22)',
  bandBar: { low: '#7FB0FF', normal: '#45C79A', high: '#FFB066' },
  composition: { water: '#4C9BE8', fat: '#F5A54A', protein: '#30AE8C', other: '#A89BDB' },
  avatars: ['#0B6E78', '#8A4FB5', '#B4562A', '#3F63B8', '#B03A68', '#4B7A2A', '#8A6414', '#55637A'],
  photoBackdrop: '#000000',
  photoOverlay: 'rgba(8, 22, 27, 0.7)',
} as const;

export type Tone = 'accent' | 'neutral' | 'low' | 'normal' | 'high' | 'error' | 'onBrand';

/** The foreground and background roles of badges, icon tiles and notices. */
export const TONE_ROLES: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'textSecondary', background: 'inset' },
  low: { foreground: 'low', background: 'lowTint' },
  normal: { foreground: 'normal', background: 'normalTint' },
  high: { foreground: 'high', background: 'highTint' },
  error: { foreground: 'error', background: 'errorTint' },
  onBrand: { foreground: 'onBrand', background: 'onBrandTint' },
};
