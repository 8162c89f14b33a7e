import type { Sequelize } from 'sequelize';
import { initAccountModel } from './account.js';
import { initGoalModel } from './goal.js';
import { initHealthLinkModel } from './healthLink.js';
import { initMeasurementModel } from './measurement.js';
import { initNotificationPrefsModel } from './notificationPrefs.js';
import { initProfileModel } from './profile.js';
import { initScaleModel } from './scale.js';
import { initSessionModel } from './session.js';
import { initSignInCodeModel } from './signInCode.js';
import { initTombstoneModel } from './tombstone.js';

export function initModels(sequelize: Sequelize): void {
  initAccountModel(sequelize);
  initGoalModel(sequelize);
  initHealthLinkModel(sequelize);
  initMeasurementModel(sequelize);
  initNotificationPrefsModel(sequelize);
  initProfileModel(sequelize);
  initScaleModel(sequelize);
  initSessionModel(sequelize);
  initSignInCodeModel(sequelize);
  initTombstoneModel(sequelize);
}
