import type { Route } from '../http/route.js';
import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { changeRoutes } from './changes.js';
import { goalRoutes } from './goals.js';
import { healthRoutes } from './health.js';
import { measurementRoutes } from './measurements.js';
import { profileRoutes } from './profiles.js';
import { settingsRoutes } from './settings.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...settingsRoutes,
  ...profileRoutes,
  ...goalRoutes,
  ...measurementRoutes,
  ...changeRoutes,
];
