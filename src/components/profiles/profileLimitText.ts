import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';

export const PROFILE_LIMIT_TEXT = `Maximum ${MAX_PROFILE_COUNT} profiles`;
