// Each table has exactly one row, which starts with the default values.
export const CREATE_ACCOUNT_SETTINGS = `
  CREATE TABLE paired_scale (
    id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    scale_json TEXT NOT NULL
  );
  INSERT INTO paired_scale (id, revision, scale_json) VALUES ('paired_scale', 0, 'null');

  CREATE TABLE notification_prefs (
    id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    reminder_on INTEGER NOT NULL,
    reminder_time TEXT NOT NULL,
    community_on INTEGER NOT NULL,
    goal_on INTEGER NOT NULL
  );
  INSERT INTO notification_prefs (id, revision, reminder_on, reminder_time, community_on, goal_on)
  VALUES ('notification_prefs', 0, FALSE, '07:30', TRUE, TRUE);

  CREATE TABLE health_link (
    id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    last_written_at TEXT
  );
  INSERT INTO health_link (id, revision, enabled) VALUES ('health_link', 0, FALSE);
`;
