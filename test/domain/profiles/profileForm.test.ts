import { createProfileFormSchema, toProfileFormValues } from '@/domain/profiles/profileForm';

import { buildProfile } from '../../support/builders';

function listInvalidFields(overrides) {
  const values = { ...toProfileFormValues(buildProfile(), 'cm'), ...overrides };
  const { error } = createProfileFormSchema('cm').safeParse(values);
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

it.each(['100', '220', '175,5'])('accepts the height "%s"', (major) => {
  expect(listInvalidFields({ height: { major, minor: '' } })).toEqual([]);
});

it.each(['99.9', '221', '', 'tall'])('rejects the height "%s"', (major) => {
  expect(listInvalidFields({ height: { major, minor: '' } })).toEqual(['height']);
});

it('accepts a name of 20 emoji', () => {
  expect(listInvalidFields({ name: '😀'.repeat(20) })).toEqual([]);
});

it.each(['   ', 'a'.repeat(21)])('rejects the name "%s"', (name) => {
  expect(listInvalidFields({ name })).toEqual(['name']);
});

it('rejects a birth date in the future', () => {
  expect(listInvalidFields({ birthDate: '2099-01-01' })).toEqual(['birthDate']);
});

it('keeps the stored height when the feet and inches are unchanged', () => {
  const values = toProfileFormValues(buildProfile({ heightCm: 176 }), 'ftIn');

  expect(createProfileFormSchema('ftIn', 176).parse(values).heightCm).toBe(176);
});
