export const MAX_PROFILE_COUNT = 16;
export const ADULT_AGE_YEARS = 18;
