import { getExcessLengthMessage, isValidContentText } from '@/domain/community/contentRules';

it.each([
  { description: 'empty text', text: '', expected: false },
  { description: 'only whitespace', text: ' \n ', expected: false },
  { description: '500 emoji', text: '😀'.repeat(500), expected: true },
  { description: '500 letters inside whitespace', text: ` ${'a'.repeat(500)}\n`, expected: true },
  { description: '501 letters', text: 'a'.repeat(501), expected: false },
])('returns $expected for $description at maxLength 500', ({ text, expected }) => {
  expect(isValidContentText(text, 500)).toBe(expected);
});

it.each([
  ['abc', undefined],
  ['abcd', 'Shorten this by 1 character.'],
  ['abcde', 'Shorten this by 2 characters.'],
])('describes the excess length of %j at maxLength 3', (text, expected) => {
  expect(getExcessLengthMessage(text, 3)).toBe(expected);
});
