import {
  parseDecimal,
  parseHeightInput,
  parseWeightInput,
  toWeightInput,
} from '@/domain/units/quantityInput';

it.each(['68,5', '68.5', ' 68.5 '])('parses "%s" as 68.5', (text) => {
  expect(parseDecimal(text)).toBe(68.5);
});

it.each(['', 'abc', '68,5,1', '-4', '1e3'])('returns null for "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it('converts stones and pounds to kilograms', () => {
  expect(parseWeightInput({ major: '11', minor: '5,6' }, 'st')).toBe(72.39);
});

it('treats empty inches as zero', () => {
  expect(parseHeightInput({ major: '6', minor: '' }, 'ftIn')).toBe(182.9);
});

it('preserves every tenth of a pound through storage in kilograms', () => {
  const texts = Array.from({ length: 5400 }, (_, index) => ((index + 70) / 10).toFixed(1));

  const roundTripTexts = texts.map(
    (major) => toWeightInput(parseWeightInput({ major, minor: '' }, 'lb'), 'lb').major,
  );

  expect(roundTripTexts).toEqual(texts);
});
