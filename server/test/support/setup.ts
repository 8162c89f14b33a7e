import { beforeEach } from 'vitest';
import { resetFakeExpo, startFakeExpo } from './fakeExpo.js';

// expo-server-sdk reads this variable at import, so it is set before any test file loads.
process.env.EXPO_BASE_URL = await startFakeExpo();

beforeEach(resetFakeExpo);
