import { createGoalFormSchema } from '@/domain/goals/goalForm';
import { createUnitFormatter } from '@/domain/units/createUnitFormatter';
import { EMPTY_QUANTITY_INPUT } from '@/domain/units/quantityInput';
import type { WeightUnit } from '@/types/preferences';

function getTargetError(weightUnit: WeightUnit, major: string, minor = '') {
  const formatter = createUnitFormatter({ weightUnit, heightUnit: 'cm' });
  const context = { goal: null, latestWeightKg: 75, today: '2026-05-20', formatter };
  const values = { start: EMPTY_QUANTITY_INPUT, target: { major, minor }, targetDate: null };
  return createGoalFormSchema(context).safeParse(values).error?.issues[0].message;
}

it.each([
  ['kg', 'Enter a weight between 30 and 250 kg.'],
  ['lb', 'Enter a weight between 66.2 and 551.1 lb.'],
  ['st', 'Enter a weight between 4 st 10.2 lb and 39 st 5.1 lb.'],
] as const)('states the range of a target in %s', (weightUnit, expectedError) => {
  expect(getTargetError(weightUnit, '999')).toBe(expectedError);
});

it.each([
  ['kg', '30', ''],
  ['kg', '250', ''],
  ['lb', '66.2', ''],
  ['lb', '551.1', ''],
  ['st', '4', '10.2'],
  ['st', '39', '5.1'],
] as const)('accepts the stated limit in %s of %s %s', (weightUnit, major, minor) => {
  expect(getTargetError(weightUnit, major, minor)).toBeUndefined();
});
