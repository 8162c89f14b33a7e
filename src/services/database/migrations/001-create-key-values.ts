export const CREATE_KEY_VALUES = `
  CREATE TABLE key_values (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
`;
