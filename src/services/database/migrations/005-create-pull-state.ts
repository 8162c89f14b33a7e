export const CREATE_PULL_STATE = `
  CREATE TABLE pull_state (
    cursor INTEGER NOT NULL,
    restore_progress REAL NOT NULL
  );
  INSERT INTO pull_state (cursor, restore_progress) VALUES (0, 0);
`;
