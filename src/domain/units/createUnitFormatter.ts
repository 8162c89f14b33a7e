import { METRICS } from '@/constants/metrics';
import type { MetricKey } from '@/types/measurement';
import type { DeviceSettings } from '@/types/preferences';

import { KG_PER_POUND, toFeetAndInches, toStonesAndPounds } from './conversion';
import { formatNumber, formatSignedNumber } from './numberFormatting';
import { roundHalfUp } from './rounding';

export const MISSING_VALUE_TEXT = '—';

type UnitSettings = Pick<DeviceSettings, 'weightUnit' | 'heightUnit'>;

/** One number with its unit. A weight in stone has two parts; every other value has one. */
export interface QuantityPart {
  value: string;
  unit: string;
}

/** Every `value` parameter is in the stored unit of its metric. */
export interface UnitFormatter extends UnitSettings {
  /** Returns the rounded number that is displayed. With stone, a mass is in pounds. */
  toDisplayValue(key: MetricKey, value: number): number;
  /** Returns the unit of `toDisplayValue`. */
  getDisplayUnit(key: MetricKey): string;
  getQuantityParts(key: MetricKey, value: number | null): QuantityPart[];
  /** Returns "72.4 kg", "11 st 5.6 lb", "18.2%" or "—". */
  formatMetric(key: MetricKey, value: number | null): string;
  formatWeight(weightKg: number): string;
  /** Returns the difference of the two displayed values, in the display unit. */
  calculateChange(key: MetricKey, previousValue: number, value: number): number;
  getChangeParts(key: MetricKey, previousValue: number, value: number): QuantityPart[];
  /** Returns "+0.3 kg", "−0.2%" or "0.0 lb". */
  formatChange(key: MetricKey, previousValue: number, value: number): string;
  /** Returns "0.3 kg" for a `displayedChange` of ±0.3, which is in the display unit. */
  formatWeightMagnitude(displayedChange: number): string;
  formatHeight(heightCm: number): string;
}

export function joinQuantityParts(parts: QuantityPart[]): string {
  return parts
    .map(({ value, unit }) => (unit === '' || unit === '%' ? value + unit : `${value} ${unit}`))
    .join(' ');
}

export function createUnitFormatter({ weightUnit, heightUnit }: UnitSettings): UnitFormatter {
  function isDisplayedInPounds(key: MetricKey): boolean {
    return METRICS[key].unit === 'kg' && weightUnit !== 'kg';
  }

  function toDisplayValue(key: MetricKey, value: number): number {
    const convertedValue = isDisplayedInPounds(key) ? value / KG_PER_POUND : value;
    return roundHalfUp(convertedValue, METRICS[key].decimals);
  }

  function getDisplayUnit(key: MetricKey): string {
    return isDisplayedInPounds(key) ? 'lb' : METRICS[key].unit;
  }

  function getQuantityParts(key: MetricKey, value: number | null): QuantityPart[] {
    if (value === null) return [{ value: MISSING_VALUE_TEXT, unit: '' }];
    if (key === 'weightKg' && weightUnit === 'st') {
      const { stones, pounds } = toStonesAndPounds(value);
      return [
        { value: formatNumber(stones, 0), unit: 'st' },
        { value: formatNumber(pounds, 1), unit: 'lb' },
      ];
    }
    const text = formatNumber(toDisplayValue(key, value), METRICS[key].decimals);
    return [{ value: text, unit: getDisplayUnit(key) }];
  }

  function calculateChange(key: MetricKey, previousValue: number, value: number): number {
    const difference = toDisplayValue(key, value) - toDisplayValue(key, previousValue);
    return roundHalfUp(difference, METRICS[key].decimals);
  }

  function getChangeParts(key: MetricKey, previousValue: number, value: number): QuantityPart[] {
    const change = calculateChange(key, previousValue, value);
    const isOneYear = METRICS[key].unit === 'years' && Math.abs(change) === 1;
    const unit = isOneYear ? 'year' : getDisplayUnit(key);
    return [{ value: formatSignedNumber(change, METRICS[key].decimals), unit }];
  }

  function formatHeight(heightCm: number): string {
    if (heightUnit === 'cm') return `${formatNumber(heightCm, 0)} cm`;
    const { feet, inches } = toFeetAndInches(heightCm);
    return `${feet} ft ${inches} in`;
  }

  return {
    weightUnit,
    heightUnit,
    toDisplayValue,
    getDisplayUnit,
    getQuantityParts,
    formatMetric: (key, value) => joinQuantityParts(getQuantityParts(key, value)),
    formatWeight: (weightKg) => joinQuantityParts(getQuantityParts('weightKg', weightKg)),
    calculateChange,
    getChangeParts,
    formatChange: (key, previousValue, value) =>
      joinQuantityParts(getChangeParts(key, previousValue, value)),
    formatWeightMagnitude: (displayedChange) =>
      `${formatNumber(Math.abs(displayedChange), METRICS.weightKg.decimals)} ${getDisplayUnit('weightKg')}`,
    formatHeight,
  };
}
