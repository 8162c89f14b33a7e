import { createUnitFormatter } from '@/domain/units/createUnitFormatter';
import { createCsvExport, createReportExport } from '@/services/importExport/exportHistory';
import type { Measurement } from '@/types/measurement';
import type { WeightUnit } from '@/types/preferences';

import { buildMeasurement, buildProfile } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const MAY = { firstDate: '2026-05-01', lastDate: '2026-05-31' };
const profile = buildProfile({ name: '<b>Zoë</b>' });

function openDatabase(history: Partial<Measurement>[]) {
  return openTestDatabase(
    [profile],
    history.map((values) => buildMeasurement(profile, values)),
  );
}

describe('the CSV', () => {
  async function countExportedRows(history: Partial<Measurement>[]) {
    const file = await createCsvExport(await openDatabase(history), [profile], MAY);
    return file.content.trim().split('\r\n').length - 1;
  }

  it('contains every row of a history longer than one page', async () => {
    expect(await countExportedRows(Array(1001).fill({}))).toBe(1001);
  });

  it('selects the period by local date', async () => {
    const takenAt = '2026-06-01T02:00:00.000Z';

    expect(await countExportedRows([{ takenAt, utcOffsetMinutes: -300 }, { takenAt }])).toBe(1);
  });

  it('has a file name without reserved characters', async () => {
    const { fileName } = await createCsvExport(await openDatabase([{}]), [profile], MAY);

    expect(fileName).toBe('Kinscale-b-Zoë-b-2026-05-01-to-2026-05-31.csv');
  });

  it('is null for a period without measurements', async () => {
    expect(await createCsvExport(await openDatabase([]), [profile], MAY)).toBeNull();
  });
});

describe('the report', () => {
  async function renderReport(history: Partial<Measurement>[], weightUnit: WeightUnit = 'kg') {
    const formatter = createUnitFormatter({ weightUnit, heightUnit: 'cm' });
    const settings = { formatter, uses24HourClock: true, today: '2026-06-01' };
    return (await createReportExport(await openDatabase(history), profile, MAY, settings)).content;
  }

  it.each([
    ['lb', '159.6 lb'],
    ['st', '11 st 5.6 lb'],
  ] as const)('shows no kilograms with the unit %s', async (weightUnit, expectedText) => {
    const html = await renderReport([{ weightKg: 72.4 }], weightUnit);

    expect(html).toContain(expectedText);
    expect(html).not.toMatch(/\bkg\b/);
  });

  it('escapes the profile name', async () => {
    const html = await renderReport([{}]);

    expect(html).toContain('&lt;b&gt;Zoë&lt;/b&gt;');
    expect(html).not.toContain(profile.name);
  });

  it('escapes a note', async () => {
    expect(await renderReport([{ note: '<img src="x"> &' }])).toContain(
      '&lt;img src=&quot;x&quot;&gt; &amp;',
    );
  });

  it('labels body fat as an estimate', async () => {
    expect(await renderReport([{}])).toContain('Body fat <small>Estimate</small>');
  });

  it('marks a value above the normal range with an arrow', async () => {
    expect(await renderReport([{ weightKg: 90 }])).toContain('↑ 90.0 kg');
  });

  it('shows the change from the first measurement to the latest', async () => {
    const history = [{ weightKg: 74 }, { weightKg: 72.4, takenAt: '2026-05-20T07:00:00.000Z' }];

    expect(await renderReport(history)).toContain('−1.6 kg');
  });

  it('omits an index that was never measured', async () => {
    expect(await renderReport([{ impedanceOhm: null }])).not.toContain('Body fat');
  });
});
