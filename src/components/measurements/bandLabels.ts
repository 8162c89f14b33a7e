import type { BandLevel } from '@/domain/bodyComposition/getBand';

export const BAND_LABELS: Record<BandLevel, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};
