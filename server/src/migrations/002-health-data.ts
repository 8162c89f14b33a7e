export const healthDataSql = `
  CREATE TABLE profiles (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    name text NOT NULL,
    sex text NOT NULL CHECK (sex IN ('male', 'female')),
    birth_date date NOT NULL,
    height_cm double precision NOT NULL,
    activity text NOT NULL CHECK (activity IN ('low', 'normal', 'athlete')),
    photo_thumb text,
    is_owner boolean NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, id)
  );
  CREATE UNIQUE INDEX profiles_owner_key ON profiles (account_id) WHERE is_owner;

  CREATE TABLE measurements (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    profile_id uuid NOT NULL,
    taken_at timestamptz NOT NULL,
    utc_offset_minutes smallint NOT NULL,
    scale_id text,
    source text NOT NULL CHECK (source IN ('scale', 'manual', 'import')),
    weight_kg double precision NOT NULL,
    impedance_ohm double precision,
    note text,
    bmi double precision,
    fat_pct double precision,
    muscle_pct double precision,
    water_pct double precision,
    bone_kg double precision,
    visceral_fat double precision,
    bmr_kcal double precision,
    protein_pct double precision,
    subcutaneous_fat_pct double precision,
    metabolic_age double precision,
    fat_mass_kg double precision,
    muscle_kg double precision,
    water_kg double precision,
    lean_mass_kg double precision,
    protein_kg double precision,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, profile_id) REFERENCES profiles ON DELETE CASCADE
  );
  CREATE INDEX ON measurements (account_id, revision);
  CREATE INDEX ON measurements (profile_id, account_id, taken_at, id);

  CREATE TABLE goals (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    profile_id uuid NOT NULL,
    start_kg double precision NOT NULL,
    target_kg double precision NOT NULL,
    start_date date NOT NULL,
    target_date date,
    reached_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, profile_id),
    FOREIGN KEY (account_id, profile_id) REFERENCES profiles ON DELETE CASCADE
  );

  CREATE TABLE scales (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL,
    id text NOT NULL,
    name text NOT NULL,
    model text NOT NULL,
    paired_at timestamptz NOT NULL
  );

  CREATE TABLE notification_prefs (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL,
    reminder_on boolean NOT NULL,
    reminder_time text NOT NULL,
    community_on boolean NOT NULL,
    goal_on boolean NOT NULL
  );

  CREATE TABLE health_links (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL,
    enabled boolean NOT NULL,
    last_written_at timestamptz
  );

  CREATE TABLE tombstones (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    entity text NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (account_id, id, entity)
  );
  CREATE INDEX ON tombstones (account_id, revision);
`;
