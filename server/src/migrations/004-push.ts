export const pushSql = `
  ALTER TABLE goals ADD was_reached boolean NOT NULL DEFAULT false;

  CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
  );

  CREATE TABLE push_deliveries (
    id uuid PRIMARY KEY,
    token text NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
    event_type text NOT NULL CHECK (event_type IN ('like', 'comment', 'goal')),
    target_id uuid NOT NULL,
    actor_account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    ticket_id text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
  );
  CREATE INDEX ON push_deliveries (token);
  CREATE INDEX ON push_deliveries (actor_account_id);

  -- Extends the cascade to the job queue, which has no foreign keys.
  CREATE FUNCTION remove_push_jobs() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM graphile_worker.remove_job('send_push:' || OLD.id);
    PERFORM graphile_worker.remove_job('check_push_receipt:' || OLD.id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER remove_push_jobs AFTER DELETE ON push_deliveries
    FOR EACH ROW EXECUTE FUNCTION remove_push_jobs();
`;
