import { createGoal, deleteGoal, getGoal } from '@/services/database/goals';
import { setPairedScale } from '@/services/database/pairedScale';
import {
  createProfile,
  deleteProfile,
  listProfiles,
  updateProfile,
} from '@/services/database/profiles';

import { buildGoal, buildProfile, buildScale } from '../../support/builders';
import { pickItem, type Action } from './StepContext';

/** Two clients together then stay below the account's limit. */
const MAX_PROFILES_PER_CLIENT = 6;

export const profileActions = {
  async createProfile({ client, expected, stepIndex, timestamp }) {
    const profiles = await client.read(listProfiles);
    if (!client.syncStatus.isRestoreComplete || profiles.length >= MAX_PROFILES_PER_CLIENT) return;
    const profile = buildProfile({ heightCm: 160 + (stepIndex % 40), createdAt: timestamp });
    await client.write(createProfile, profile);
    expected.profiles.recordCreation(profile.id, { ...profile });
  },

  async renameProfile({ client, clientIndex, expected, profileIndex, stepIndex }) {
    const profile = pickItem(await client.read(listProfiles), profileIndex);
    if (!profile) return;
    const name = `Name ${stepIndex}`;
    await client.write(updateProfile, profile.id, { name });
    expected.profiles.recordEdit(profile.id, clientIndex, 'name', name);
  },

  async deleteProfile({ client, clientIndex, expected, profileIndex }) {
    const profile = pickItem(await client.read(listProfiles), profileIndex);
    if (!profile || profile.isOwner) return;
    await client.write(deleteProfile, profile.id);
    expected.profiles.recordDeletion(profile.id);
    expected.profileDeletions.push({ clientIndex, profileId: profile.id });
  },

  async setGoal({ client, expected, profileIndex }) {
    const profile = pickItem(await client.read(listProfiles), profileIndex);
    if (!profile) return;
    const goal = buildGoal(profile);
    await client.write(createGoal, goal);
    expected.goals.recordCreation(goal.id, { ...goal });
  },

  async deleteGoal({ client, expected, profileIndex }) {
    const profile = pickItem(await client.read(listProfiles), profileIndex);
    const goal = profile && (await client.read(getGoal, profile.id));
    if (!goal) return;
    await client.write(deleteGoal, goal.id);
    expected.goals.recordDeletion(goal.id);
  },

  replaceScale: ({ client, rowIndex, timestamp }) =>
    client.write(setPairedScale, rowIndex % 3 === 0 ? null : buildScale({ pairedAt: timestamp })),
} satisfies Record<string, Action>;
