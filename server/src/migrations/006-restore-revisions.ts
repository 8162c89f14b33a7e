export const restoreRevisionsSql = `
  ALTER TABLE accounts
    ADD COLUMN backup_revision bigint NOT NULL DEFAULT 0,
    ADD COLUMN restore_revision bigint NOT NULL DEFAULT 0;
`;
