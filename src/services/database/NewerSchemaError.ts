/** A newer app version has migrated the database file. */
export class NewerSchemaError extends Error {
  constructor(supportedVersion: number, fileVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${fileVersion}`);
    this.name = 'NewerSchemaError';
  }
}
