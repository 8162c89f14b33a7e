import { findOnlyCandidate, rankProfiles } from '@/domain/profiles/profileMatching';

function buildProfiles(lastWeightsById) {
  return Object.entries(lastWeightsById).map(([id, lastWeightKg]) => ({ id, lastWeightKg }));
}

function findMatchId(lastWeightsById, weightKg, selectedProfileId = 'a') {
  const rankedProfiles = rankProfiles(buildProfiles(lastWeightsById), weightKg, selectedProfileId);
  return findOnlyCandidate(rankedProfiles)?.id ?? null;
}

it('matches a difference of exactly 3 kg', () => {
  expect(findMatchId({ a: 90, b: 61.4 }, 64.4)).toBe('b');
});

it('has no match beyond 3 kg, even with one profile', () => {
  expect(findMatchId({ a: 61.4 }, 64.45)).toBeNull();
});

it('has no match if two profiles are within 3 kg', () => {
  expect(findMatchId({ a: 72, b: 74 }, 73)).toBeNull();
});

it('matches the selected profile if it has no measurement', () => {
  expect(findMatchId({ a: null, b: null, c: 90 }, 73)).toBe('a');
});

it('has no match if a new selected profile competes with a similar weight', () => {
  expect(findMatchId({ a: null, b: 74 }, 73)).toBeNull();
});

it('ranks candidates first, and each group by distance', () => {
  const profiles = buildProfiles({ empty: null, far: 30, near: 80, selected: null, match: 74 });
  const rankedIds = rankProfiles(profiles, 73, 'selected').map(({ profile }) => profile.id);

  expect(rankedIds).toEqual(['match', 'selected', 'near', 'far', 'empty']);
});
