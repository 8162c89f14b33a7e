import { describeOmittedRow } from '@/domain/importExport/describeOmittedRow';
import { createUnitFormatter } from '@/domain/units/createUnitFormatter';

it('joins each weight limit to its unit with a no-break space', () => {
  const formatter = createUnitFormatter({ weightUnit: 'kg', heightUnit: 'cm' });
  const cell = { header: 'Weight', text: '724' };

  expect(
    describeOmittedRow({ lineNumber: 2, reason: 'weight_out_of_range', cell }, formatter),
  ).toBe('“724” isn’t a weight from 3.0\u00A0kg to 250.0\u00A0kg.');
});
