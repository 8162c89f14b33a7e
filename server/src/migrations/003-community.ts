export const communitySql = `
  ALTER TABLE accounts ADD is_suspended boolean NOT NULL DEFAULT false;

  -- Changes with the photo, so that a cached response never shows the previous one.
  ALTER TABLE profiles ADD photo_id uuid GENERATED ALWAYS AS (
    CASE WHEN is_owner THEN md5(account_id::text || photo_thumb)::uuid END
  ) STORED;
  CREATE INDEX ON profiles (photo_id) WHERE photo_id IS NOT NULL;

  -- Everything that the community can see of an account.
  CREATE VIEW authors AS
    SELECT account_id, name, '/photos/' || photo_id AS thumb FROM profiles WHERE is_owner;

  -- Sort keys have millisecond precision, like the cursors that quote them.
  CREATE TABLE posts (
    id uuid PRIMARY KEY,
    author_account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    text text NOT NULL,
    is_hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    edited_at timestamptz
  );
  CREATE INDEX ON posts (created_at, id);
  CREATE INDEX ON posts (author_account_id);
  CREATE INDEX posts_hidden_idx ON posts (id) WHERE is_hidden;

  CREATE TABLE post_photos (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    sort_index smallint NOT NULL,
    jpeg bytea NOT NULL,
    UNIQUE (post_id, sort_index)
  );
  -- JPEG data does not compress.
  ALTER TABLE post_photos ALTER jpeg SET STORAGE EXTERNAL;

  CREATE TABLE likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    is_active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (post_id, account_id) INCLUDE (is_active)
  );
  CREATE INDEX ON likes (account_id);

  CREATE TABLE comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    text text NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    edited_at timestamptz
  );
  CREATE INDEX ON comments (post_id, created_at, id) INCLUDE (author_account_id);
  CREATE INDEX ON comments (author_account_id);

  CREATE TABLE content_tombstones (
    id uuid NOT NULL,
    entity text NOT NULL CHECK (entity IN ('post', 'comment')),
    author_account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    PRIMARY KEY (id, entity)
  );
  CREATE INDEX ON content_tombstones (author_account_id);

  CREATE TABLE reports (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    reason text NOT NULL,
    is_dismissed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (post_id, reporter_id)
  );
  CREATE INDEX ON reports (reporter_id);
  CREATE INDEX reports_open_idx ON reports (post_id) WHERE NOT is_dismissed;

  CREATE TABLE blocks (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    blocked_account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (account_id, blocked_account_id)
  );
  CREATE INDEX ON blocks (blocked_account_id);
`;
