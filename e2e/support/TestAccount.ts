import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { Goal } from '@/types/goal';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import { fetchLatestCode } from '../../dev/fetchLatestCode';
import { queryDatabase } from '../../dev/tools/postgres';
import { buildProfile, buildScale } from '../../test/support/builders';

const GATEWAY_URL = process.env.E2E_GATEWAY_URL;

/** An account on the real server, prepared through the public API. */
export class TestAccount {
  private constructor(
    readonly id: string,
    readonly email: string,
    readonly api: AxiosInstance,
  ) {}

  static async create() {
    const email = generateEmail();
    const api = axios.create({ baseURL: `${GATEWAY_URL}/api` });
    await api.post('/auth/start', { email });
    const { data } = await api.post('/auth/verify', { email, code: await readSignInCode(email) });
    api.defaults.headers.Authorization = `Bearer ${data.token}`;
    return new TestAccount(data.account.id, email, api);
  }

  async addProfile(overrides: Partial<Profile> = {}) {
    const profile = buildProfile({ createdAt: new Date().toISOString(), ...overrides });
    await this.api.put(`/profiles/${profile.id}`, profile);
    return profile;
  }

  async pairScale() {
    await this.api.put('/scale', buildScale());
  }

  async addMeasurements(measurements: Measurement[]) {
    for (const measurement of measurements) {
      await this.api.put(`/measurements/${measurement.id}`, measurement);
    }
  }

  async addGoal(goal: Goal) {
    await this.api.put(`/goals/${goal.id}`, goal);
  }

  /** Reads PostgreSQL directly. */
  selectRows(tableName: string) {
    return queryDatabase(
      process.env.E2E_DATABASE_URL,
      `SELECT * FROM ${tableName} WHERE account_id = $1`,
      [this.id],
    );
  }
}

export function generateEmail() {
  return `daniel.${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string) {
  return (await fetchLatestCode(GATEWAY_URL, email)).code;
}
