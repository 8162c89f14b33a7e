import { MAX_PROFILE_COUNT } from '@/services/database/profiles';

export const PROFILE_LIMIT_TEXT = `Maximum ${MAX_PROFILE_COUNT} profiles`;
