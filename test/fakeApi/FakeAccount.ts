import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/services/api/ApiSchemas';

import { FakeHttpError } from './FakeHttpError';

type Change = ApiSchemas['Change'];
type Entity = Change['entity'];
type Row<Name extends Entity> = NonNullable<Extract<Change, { entity: Name }>['row']>;

/** One account's rows and tombstones, with the server's revision rules. */
export class FakeAccount {
  readonly id: string = randomUUID();
  readonly createdAt = new Date().toISOString();
  revision = 0;
  /** In order of revision. */
  private changesByKey = new Map<string, Change>();

  constructor(readonly email: string) {}

  listChanges() {
    return [...this.changesByKey.values()];
  }

  listRows<Name extends Entity>(entity: Name) {
    return this.listChanges()
      .filter((change) => change.entity === entity && change.row !== null)
      .map((change) => change.row as Row<Name>);
  }

  /** The scale, the notification prefs and the health link have the account's id. */
  findRow<Name extends Entity>(entity: Name, id = this.id) {
    return (this.changesByKey.get(`${entity}/${id}`)?.row ?? null) as Row<Name> | null;
  }

  assertWritable(entity: Entity, id: string, baseRevision: number | undefined) {
    const change = this.changesByKey.get(`${entity}/${id}`);
    if (change?.row === null && entity !== 'scale') throw new FakeHttpError(410, 'row_deleted');
    if (change?.row && baseRevision !== undefined && baseRevision !== change.revision) {
      throw new FakeHttpError(412, 'revision_conflict', { current: change.row });
    }
  }

  assertProfileExists(profileId: string) {
    if (!this.findRow('profile', profileId)) throw new FakeHttpError(404, 'profile_not_found');
  }

  saveRow<Name extends Entity>(entity: Name, id: string, fields: Omit<Row<Name>, 'revision'>) {
    const row = { ...fields, revision: this.revision + 1 } as Row<Name>;
    this.appendChange(entity, id, row);
    return row;
  }

  deleteRow(entity: Entity, id: string) {
    this.appendChange(entity, id, null);
  }

  deleteRowsOfProfile(entity: 'measurement' | 'goal', profileId: string) {
    for (const row of this.listRows(entity)) {
      if (row.profileId === profileId) this.deleteRow(entity, row.id);
    }
  }

  createBackup() {
    return { revision: this.revision, changesByKey: new Map(this.changesByKey) };
  }

  restoreBackup(backup: ReturnType<FakeAccount['createBackup']>) {
    this.revision = backup.revision;
    this.changesByKey = new Map(backup.changesByKey);
  }

  toBody(): ApiSchemas['Account'] {
    return {
      id: this.id,
      authSubject: this.email,
      createdAt: this.createdAt,
      pairedScaleId: this.findRow('scale')?.id ?? null,
    };
  }

  private appendChange(entity: Entity, id: string, row: Change['row']) {
    this.revision += 1;
    const key = `${entity}/${id}`;
    this.changesByKey.delete(key);
    this.changesByKey.set(key, { entity, id, revision: this.revision, row } as Change);
  }
}
