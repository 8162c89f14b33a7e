import type { FakeApiState } from '../FakeApiState';
import type { FakeRoute } from '../FakeRoute';
import { createAccountRoutes } from './account';
import { createAuthRoutes } from './auth';
import { createChangeRoutes } from './changes';
import { createGoalRoutes } from './goals';
import { createMeasurementRoutes } from './measurements';
import { createProfileRoutes } from './profiles';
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
];
