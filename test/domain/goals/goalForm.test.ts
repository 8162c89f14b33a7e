import { createGoalFormSchema } from '@/domain/goals/goalForm';
import { stepTargetWeight } from '@/domain/goals/stepTargetWeight';
import { createUnitFormatter } from '@/domain/units/createUnitFormatter';
import type { Goal } from '@/types/goal';
import type { WeightUnit } from '@/types/preferences';

import { buildGoal, buildProfile } from '../../support/builders';

const storedGoal = buildGoal(buildProfile(), { startKg: 80, targetKg: 70 });

interface FormState {
  start?: string;
  target: string;
  targetDate?: string;
  goal?: Goal;
  latestWeightKg?: number | null;
  weightUnit?: WeightUnit;
}

function parseForm({
  start = '',
  target,
  targetDate,
  goal,
  latestWeightKg = 75,
  weightUnit = 'kg',
}: FormState) {
  const formatter = createUnitFormatter({ weightUnit, heightUnit: 'cm' });
  const context = { goal: goal ?? null, latestWeightKg, today: '2026-05-20', formatter };
  return createGoalFormSchema(context).safeParse({
    start: { major: start, minor: '' },
    target: { major: target, minor: '' },
    targetDate: targetDate ?? null,
  });
}

const listInvalidFields = (state: FormState) =>
  parseForm(state).error?.issues.map(({ path }) => path[0]);

it('starts a new goal from the latest weight', () => {
  expect(parseForm({ target: '68,5' }).data).toMatchObject({ startKg: 75, targetKg: 68.5 });
});

it('starts from the typed weight without a measurement', () => {
  expect(parseForm({ start: '58', target: '64', latestWeightKg: null }).data?.startKg).toBe(58);
});

it('requires the start without a measurement', () => {
  expect(listInvalidFields({ target: '64', latestWeightKg: null })).toEqual(['start']);
});

it.each(['', 'abc', '29.9', '250.1', '75.0'])('refuses the target "%s" at 75 kg', (target) => {
  expect(listInvalidFields({ target })).toEqual(['target']);
});

it('refuses a target that equals the start as displayed in pounds', () => {
  expect(listInvalidFields({ target: '165.3', weightUnit: 'lb' })).toEqual(['target']);
});

it('accepts the lower limit as displayed in pounds', () => {
  expect(parseForm({ target: '66.1', weightUnit: 'lb' }).data?.targetKg).toBe(30);
});

it('refuses today as the target date', () => {
  expect(listInvalidFields({ target: '70', targetDate: '2026-05-20' })).toEqual(['targetDate']);
});

it.each([
  ['kg', '70.0'],
  ['lb', '154.3'],
] as const)(
  'keeps the goal and its start when only the date changes, in %s',
  (weightUnit, target) => {
    const { data } = parseForm({ goal: storedGoal, target, targetDate: '2026-09-01', weightUnit });

    expect(data).toEqual({
      existingGoalId: storedGoal.id,
      startKg: 80,
      targetKg: 70,
      targetDate: '2026-09-01',
    });
  },
);

it('restarts from the latest weight when the target changes', () => {
  expect(parseForm({ goal: storedGoal, target: '68' }).data).toMatchObject({
    existingGoalId: null,
    startKg: 75,
  });
});

it.each([
  ['70.0', 1, 'kg', '70.5'],
  ['', -1, 'kg', '72.0'],
  ['30.0', -1, 'kg', '30.0'],
  ['154.0', 1, 'lb', '155.0'],
] as const)('steps the target "%s" by %i in %s to %s', (major, direction, unit, expectedText) => {
  expect(stepTargetWeight({ major, minor: '' }, direction, unit, 72.4).major).toBe(expectedText);
});
