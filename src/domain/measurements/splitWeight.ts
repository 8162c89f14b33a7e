import { roundHalfUp } from '@/domain/units/rounding';
import type { MetricValues } from '@/types/measurement';

export type BodyComponent = 'water' | 'fat' | 'protein' | 'other';

interface ComponentMass {
  component: BodyComponent;
  massKg: number;
}

/**
 * Returns the known masses and the remainder of `weightKg`. An imported measurement can lack any
 * of them; without any, the result is empty.
 */
export function splitWeight({
  weightKg,
  waterKg,
  fatMassKg,
  proteinKg,
}: MetricValues): ComponentMass[] {
  const masses: ComponentMass[] = [];
  if (waterKg !== null) masses.push({ component: 'water', massKg: waterKg });
  if (fatMassKg !== null) masses.push({ component: 'fat', massKg: fatMassKg });
  if (proteinKg !== null) masses.push({ component: 'protein', massKg: proteinKg });
  if (masses.length === 0) return [];

  const knownMassKg = masses.reduce((sum, { massKg }) => sum + massKg, 0);
  const otherKg = roundHalfUp(weightKg - knownMassKg, 1);
  return otherKg > 0 ? [...masses, { component: 'other', massKg: otherKg }] : masses;
}
