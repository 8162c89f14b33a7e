export const CREATE_OUTBOX = `
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    error_code TEXT,
    fields_json TEXT NOT NULL,
    previous_row_json TEXT NOT NULL
  );
  CREATE INDEX outbox_by_row ON outbox (row_id, sequence, error_code);
  CREATE INDEX outbox_failures ON outbox (row_id) WHERE error_code IS NOT NULL;

  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY NOT NULL,
    origin TEXT NOT NULL
  ) WITHOUT ROWID;
`;
