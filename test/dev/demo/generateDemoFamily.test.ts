import { findOnlyCandidate, rankProfiles } from '@/domain/profiles/profileMatching';
import { getLocalDate } from '@/domain/time/localTime';

import { generateDemoFamily } from '../../../dev/demo/generateDemoFamily';

function generateFamily(now = new Date(2026, 4, 4, 12)) {
  let idCount = 0;
  return generateDemoFamily(() => `id-${(idCount += 1)}`, now);
}

it('returns the same data at any time of one day', () => {
  expect(generateFamily(new Date(2026, 4, 4, 23, 59))).toEqual(
    generateFamily(new Date(2026, 4, 4, 0, 1)),
  );
});

it('covers two years up to yesterday', () => {
  const dates = generateFamily().measurements.map(getLocalDate).sort();

  expect([dates[0], dates.at(-1)]).toEqual(['2024-05-04', '2026-05-03']);
});

it('matches the default weight of the fake scale to the owner only', () => {
  const { profiles, measurements } = generateFamily();
  const summaries = profiles.map((profile) => ({
    ...profile,
    lastWeightKg: measurements.findLast(({ profileId }) => profileId === profile.id).weightKg,
  }));

  expect(findOnlyCandidate(rankProfiles(summaries, 72.4, null))).toMatchObject({ isOwner: true });
});
