import type { Transaction } from 'sequelize';
import { ApiError } from '../../http/apiError.js';
import { ProfileModel } from '../../models/profile.js';
import { TombstoneModel } from '../../models/tombstone.js';
import type { AccountWrite } from './accountWrite.js';
import type { CollectionEntity } from './deletion.js';
import { findRows, type EntityRows } from './tables.js';

interface StoredState<Row> {
  rowsById: Map<string, Row>;
  deletedIds: Set<string>;
}

interface WriteTarget {
  id: string;
  baseRevision?: number;
}

export async function loadStoredState<Name extends CollectionEntity>(
  { accountId, transaction }: AccountWrite,
  entity: Name,
  ids: string[],
): Promise<StoredState<EntityRows[Name]>> {
  const rows = await findRows(entity, { where: { accountId, id: ids }, transaction });
  const tombstones = await TombstoneModel.findAll({
    attributes: ['id'],
    where: { accountId, entity, id: ids },
    raw: true,
    transaction,
  });
  return {
    rowsById: new Map(rows.map((row) => [row.id, row])),
    deletedIds: new Set(tombstones.map((tombstone) => tombstone.id)),
  };
}

/** A row that is not stored conflicts with no `baseRevision`. */
export function findRevisionConflict<Row extends { revision: number }>(
  current: Row | undefined,
  baseRevision: number | undefined,
): ApiError<Row> | null {
  if (!current || baseRevision === undefined || baseRevision === current.revision) return null;
  return new ApiError(
    'revision_conflict',
    `baseRevision: Expected ${current.revision}, received ${baseRevision}`,
    { current },
  );
}

export function findWriteError<Row extends { revision: number }>(
  { rowsById, deletedIds }: StoredState<Row>,
  { id, baseRevision }: WriteTarget,
): ApiError<Row> | null {
  if (deletedIds.has(id)) return new ApiError('row_deleted', `id: Row ${id} was deleted`);
  return findRevisionConflict(rowsById.get(id), baseRevision);
}

/** Returns the stored row, if any. Throws `row_deleted` or `revision_conflict`. */
export async function loadWritableRow<Name extends CollectionEntity>(
  write: AccountWrite,
  entity: Name,
  target: WriteTarget,
): Promise<EntityRows[Name] | undefined> {
  const state = await loadStoredState(write, entity, [target.id]);
  const error = findWriteError(state, target);
  if (error) throw error;
  return state.rowsById.get(target.id);
}

export function createProfileNotFoundError(profileId: string): ApiError {
  return new ApiError('profile_not_found', `profileId: The account has no profile ${profileId}`);
}

export async function assertProfileExists(
  accountId: string,
  profileId: string,
  transaction?: Transaction,
): Promise<void> {
  const profileCount = await ProfileModel.count({
    where: { accountId, id: profileId },
    transaction,
  });
  if (profileCount === 0) throw createProfileNotFoundError(profileId);
}
