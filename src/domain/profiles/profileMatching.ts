import { toHundredths } from '@/domain/units/rounding';

const MATCH_TOLERANCE_KG = 3;

interface MatchableProfile {
  id: string;
  /** Null if the profile has no measurement. */
  lastWeightKg: number | null;
}

export interface RankedProfile<Profile> {
  profile: Profile;
  /** True if the reading can plausibly belong to `profile`. */
  isCandidate: boolean;
}

/** Returns hundredths of a kilogram. A profile without a measurement is the most distant. */
function calculateDistance({ lastWeightKg }: MatchableProfile, weightKg: number): number {
  if (lastWeightKg === null) return Number.MAX_SAFE_INTEGER;
  return Math.abs(toHundredths(lastWeightKg) - toHundredths(weightKg));
}

/**
 * Returns all `profiles`, candidates first, each group closest first. A candidate has a last weight
 * within `MATCH_TOLERANCE_KG` of `weightKg`, or is the selected profile and has no measurement.
 */
export function rankProfiles<Profile extends MatchableProfile>(
  profiles: readonly Profile[],
  weightKg: number,
  selectedProfileId: string | null,
): RankedProfile<Profile>[] {
  const rankedProfiles = [...profiles]
    .sort(
      (first, second) => calculateDistance(first, weightKg) - calculateDistance(second, weightKg),
    )
    .map((profile) => ({
      profile,
      isCandidate:
        profile.lastWeightKg === null
          ? profile.id === selectedProfileId
          : calculateDistance(profile, weightKg) <= toHundredths(MATCH_TOLERANCE_KG),
    }));
  return [
    ...rankedProfiles.filter(({ isCandidate }) => isCandidate),
    ...rankedProfiles.filter(({ isCandidate }) => !isCandidate),
  ];
}

/** Returns the only candidate, or null if the user has to choose. */
export function findOnlyCandidate<Profile>(
  rankedProfiles: RankedProfile<Profile>[],
): Profile | null {
  const [first, second] = rankedProfiles.filter(({ isCandidate }) => isCandidate);
  return first && !second ? first.profile : null;
}
