// These tables describe this phone's health store and are never synced. The triggers enqueue a
// measurement in the transaction that changes it, whether the change is local or pulled. Rows are
// updated with REPLACE, which fires the insert trigger.
export const CREATE_HEALTH_STORE = `
  CREATE TABLE health_store_state (
    linked_at TEXT,
    last_written_at TEXT
  );
  INSERT INTO health_store_state DEFAULT VALUES;

  CREATE TABLE health_store_samples (
    measurement_id TEXT NOT NULL,
    metric_key TEXT NOT NULL,
    value REAL NOT NULL,
    taken_at TEXT NOT NULL,
    source TEXT NOT NULL,
    version INTEGER NOT NULL,
    PRIMARY KEY (measurement_id, metric_key)
  ) WITHOUT ROWID;

  CREATE TABLE health_store_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    measurement_id TEXT NOT NULL UNIQUE,
    has_failed INTEGER NOT NULL DEFAULT FALSE
  );

  CREATE TRIGGER enqueue_saved_measurement AFTER INSERT ON measurements
  WHEN NEW.source != 'import' AND (
    (SELECT linked_at FROM health_store_state) IS NOT NULL
    OR EXISTS (SELECT 1 FROM health_store_samples WHERE measurement_id = NEW.id)
  )
  BEGIN
    REPLACE INTO health_store_queue (measurement_id) VALUES (NEW.id);
  END;

  CREATE TRIGGER enqueue_deleted_measurement AFTER DELETE ON measurements
  WHEN OLD.source != 'import' AND (
    (SELECT linked_at FROM health_store_state) IS NOT NULL
    OR EXISTS (SELECT 1 FROM health_store_samples WHERE measurement_id = OLD.id)
  )
  BEGIN
    REPLACE INTO health_store_queue (measurement_id) VALUES (OLD.id);
  END;
`;
