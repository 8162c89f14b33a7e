import type { FakeApiState } from '../FakeApiState';
import type { FakeRoute } from '../FakeRoute';
import { createAccountRoutes } from './account';
import { createAuthRoutes } from './auth';
import { createBlockRoutes } from './blocks';
import { createChangeRoutes } from './changes';
import { createCommentRoutes } from './comments';
import { createGoalRoutes } from './goals';
import { createMeasurementRoutes } from './measurements';
import { createPostRoutes } from './posts';
import { createProductRoutes } from './products';
import { createProfileRoutes } from './profiles';
import { createPushTokenRoutes } from './pushToken';
import { createSettingRoutes } from './settings';

/** Each factory runs once per `FakeApi`. */
export const ROUTE_FACTORIES: ((state: FakeApiState) => FakeRoute[])[] = [
  createAuthRoutes,
  createAccountRoutes,
  createSettingRoutes,
  createProfileRoutes,
  createGoalRoutes,
  createMeasurementRoutes,
  createChangeRoutes,
  createPostRoutes,
  createCommentRoutes,
  createBlockRoutes,
  createPushTokenRoutes,
  createProductRoutes,
];
