import { createUnitFormatter } from '@/domain/units/createUnitFormatter';

const kilogramFormatter = createUnitFormatter({ weightUnit: 'kg', heightUnit: 'cm' });
const poundFormatter = createUnitFormatter({ weightUnit: 'lb', heightUnit: 'ftIn' });
const stoneFormatter = createUnitFormatter({ weightUnit: 'st', heightUnit: 'ftIn' });

describe('formatWeight', () => {
  it.each([
    ['72.4 kg', kilogramFormatter],
    ['159.6 lb', poundFormatter],
    ['11 st 5.6 lb', stoneFormatter],
  ])('formats 72.4 kg as %s', (expected, formatter) => {
    expect(formatter.formatWeight(72.4)).toBe(expected);
  });

  it('carries a remainder that rounds to 14 lb into the stones', () => {
    expect(stoneFormatter.formatWeight(69.84)).toBe('11 st 0.0 lb');
  });
});

describe('formatMetric', () => {
  it('formats null as a dash without a unit', () => {
    expect(kilogramFormatter.formatMetric('fatPct', null)).toBe('—');
  });

  it('groups thousands', () => {
    expect(kilogramFormatter.formatMetric('bmrKcal', 1673)).toBe('1,673 kcal');
  });

  it('formats a component mass in pounds when the weight unit is stone', () => {
    expect(stoneFormatter.formatMetric('boneKg', 3)).toBe('6.6 lb');
  });

  it('does not convert a percentage', () => {
    expect(poundFormatter.formatMetric('fatPct', 18.2)).toBe('18.2%');
  });
});

describe('formatChange', () => {
  it('uses the singular for a change of one year', () => {
    expect(kilogramFormatter.formatChange('metabolicAge', 34, 33)).toBe('−1 year');
  });

  it('returns an unsigned zero for two weights that display alike', () => {
    expect(kilogramFormatter.formatChange('weightKg', 70.04, 69.96)).toBe('0.0 kg');
  });

  it.each([
    [72.1, '+0.3 kg'],
    [72.7, '−0.3 kg'],
  ])('signs the change from %d to 72.4', (previousKg, expected) => {
    expect(kilogramFormatter.formatChange('weightKg', previousKg, 72.4)).toBe(expected);
  });
});

describe('formatHeight', () => {
  it('formats centimetres', () => {
    expect(kilogramFormatter.formatHeight(175.3)).toBe('175 cm');
  });

  it('carries a remainder that rounds to 12 in into the feet', () => {
    expect(poundFormatter.formatHeight(182.5)).toBe('6 ft 0 in');
  });
});
