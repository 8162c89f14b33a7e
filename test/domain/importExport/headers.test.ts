import { parseRow } from './parsing';

it.each([
  'Weigh-in date;Time;Who;Current weight, kg;BF%;Water;Bone;Notes',
  'Datum;Uhrzeit;Vorname;Körpergewicht in kg;Körperfettanteil;Wasser (%);Knochenmasse;Bemerkung',
  'Date de pesée;Heure;Prénom;Poids en kg;Masse grasse;Eau (%);Masse osseuse;Commentaire',
])('reads every column of %s', (header) => {
  expect(parseRow(header, '2025-05-17;07:30;Léa;80,2;22,1;55 %;3,1;ok')).toMatchObject({
    localTime: '2025-05-17T07:30:00',
    memberName: 'Léa',
    weightKg: 80.2,
    fatPct: 22.1,
    waterPct: 55,
    boneKg: 3.1,
    note: 'ok',
  });
});

it('reads the weight from a header that is only a unit', () => {
  expect(parseRow('Date,Lbs', '2025-05-17,160').weightKg).toBe(72.57);
});

it.each(['Δ Weight (kg)', 'Weight +/- (kg)', 'kg'])('prefers the weight column to %s', (header) => {
  expect(parseRow(`Date,Weight (lb),${header}`, '2025-05-17,160,4.2').weightKg).toBe(72.57);
});

it('prefers the date column to a form’s submission timestamp', () => {
  expect(parseRow('Timestamp,Date,Weight (kg)', '5/20/2025 21:03:11,5/17/2025,80')).toMatchObject({
    localDate: '2025-05-17',
  });
});
