import type { Route } from '../http/route.js';
import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { blockRoutes } from './blocks.js';
import { changeRoutes } from './changes.js';
import { commentRoutes } from './comments.js';
import { goalRoutes } from './goals.js';
import { healthRoutes } from './health.js';
import { measurementRoutes } from './measurements.js';
import { photoRoutes } from './photos.js';
import { postRoutes } from './posts.js';
import { productRoutes } from './products.js';
import { profileRoutes } from './profiles.js';
import { pushTokenRoutes } from './pushToken.js';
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
  ...postRoutes,
  ...commentRoutes,
  ...photoRoutes,
  ...blockRoutes,
  ...pushTokenRoutes,
  ...productRoutes,
];
