export const accountsSql = `
  CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    auth_subject text NOT NULL UNIQUE,
    revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token_hash text NOT NULL UNIQUE,
    last_used_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (account_id);
  CREATE INDEX ON sessions (last_used_at);

  CREATE TABLE sign_in_codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  -- rate-limiter-flexible requires these columns in this order.
  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
