import { getHealthLink, updateHealthLink } from '@/services/database/healthLink';
import {
  getNotificationPrefs,
  updateNotificationPrefs,
} from '@/services/database/notificationPrefs';
import { getPairedScale, setPairedScale } from '@/services/database/pairedScale';

import { buildScale } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const defaultPrefs = { reminderOn: false, reminderTime: '07:30', communityOn: true, goalOn: true };
const defaultLink = { enabled: false, lastWrittenAt: null };

describe.each([
  ['paired scale', getPairedScale, setPairedScale, null, buildScale()],
  [
    'notification prefs',
    getNotificationPrefs,
    updateNotificationPrefs,
    defaultPrefs,
    { goalOn: false },
  ],
  ['health link', getHealthLink, updateHealthLink, defaultLink, { enabled: true }],
])('%s', (_, getSetting, updateSetting, defaultValue, changes) => {
  it('has a default value', async () => {
    const database = await openTestDatabase();

    expect(await database.read(getSetting)).toEqual(defaultValue);
  });

  it('stores the changed fields', async () => {
    const database = await openTestDatabase();

    await database.write((transaction) => updateSetting(transaction, changes));

    expect(await database.read(getSetting)).toEqual({ ...defaultValue, ...changes });
  });
});
