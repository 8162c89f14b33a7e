import { CREATE_KEY_VALUES } from './001-create-key-values';
import { CREATE_OUTBOX } from './002-create-outbox';
import { CREATE_HEALTH_DATA } from './003-create-health-data';
import { CREATE_ACCOUNT_SETTINGS } from './004-create-account-settings';
import { CREATE_PULL_STATE } from './005-create-pull-state';
import { CREATE_HEALTH_STORE } from './006-create-health-store';
import { CREATE_COVERING_INDEX } from './007-create-covering-index';

// Append only: each file records how many migrations of its list it has applied.

export const DEVICE_MIGRATIONS = [CREATE_KEY_VALUES];

export const ACCOUNT_MIGRATIONS = [
  CREATE_KEY_VALUES,
  CREATE_OUTBOX,
  CREATE_HEALTH_DATA,
  CREATE_ACCOUNT_SETTINGS,
  CREATE_PULL_STATE,
  CREATE_HEALTH_STORE,
  CREATE_COVERING_INDEX,
];
