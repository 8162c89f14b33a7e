import { isLongText, isRightToLeft } from '@/domain/community/textLayout';

it.each(['مرحبا', 'שלום world', '🎉 5 كيلومترات'])('treats %j as right-to-left', (text) => {
  expect(isRightToLeft(text)).toBe(true);
});

it.each(['Hello مرحبا', '散歩', '🎉 5', ''])('treats %j as left-to-right', (text) => {
  expect(isRightToLeft(text)).toBe(false);
});

it.each([
  { description: '280 characters', text: 'a'.repeat(280), expected: false },
  { description: '281 characters', text: 'a'.repeat(281), expected: true },
  { description: '7 short lines', text: '1\n2\n3\n4\n5\n6\n7', expected: true },
])('returns $expected from isLongText for $description', ({ text, expected }) => {
  expect(isLongText(text)).toBe(expected);
});
