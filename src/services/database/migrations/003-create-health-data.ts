// profile_id is no foreign key: a pull can deliver a row before its profile, and the rows of a
// deleted profile stay, hidden, until their own tombstones arrive.
export const CREATE_HEALTH_DATA = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    name TEXT NOT NULL,
    sex TEXT NOT NULL,
    birth_date TEXT NOT NULL,
    height_cm REAL NOT NULL,
    activity TEXT NOT NULL,
    is_owner INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    photo_thumb TEXT
  );

  CREATE TABLE measurements (
    id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    profile_id TEXT NOT NULL,
    taken_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    local_date TEXT GENERATED ALWAYS AS (date(taken_at, utc_offset_minutes || ' minutes')) STORED,
    local_time TEXT GENERATED ALWAYS AS (time(taken_at, utc_offset_minutes || ' minutes')) STORED,
    scale_id TEXT,
    source TEXT NOT NULL,
    weight_kg REAL NOT NULL,
    impedance_ohm REAL,
    bmi REAL,
    fat_pct REAL,
    muscle_pct REAL,
    water_pct REAL,
    bone_kg REAL,
    visceral_fat REAL,
    bmr_kcal REAL,
    protein_pct REAL,
    subcutaneous_fat_pct REAL,
    metabolic_age REAL,
    fat_mass_kg REAL,
    muscle_kg REAL,
    water_kg REAL,
    lean_mass_kg REAL,
    protein_kg REAL,
    note TEXT
  );
  CREATE INDEX measurements_by_time ON measurements (profile_id, taken_at);
  CREATE INDEX measurements_by_local_date ON measurements (profile_id, local_date, local_time);

  CREATE TABLE goals (
    id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    profile_id TEXT NOT NULL,
    start_kg REAL NOT NULL,
    target_kg REAL NOT NULL,
    start_date TEXT NOT NULL,
    target_date TEXT,
    reached_at TEXT,
    created_at TEXT NOT NULL
  );

  CREATE TABLE unassigned_readings (
    id TEXT PRIMARY KEY NOT NULL,
    taken_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    scale_id TEXT,
    source TEXT NOT NULL,
    weight_kg REAL NOT NULL,
    impedance_ohm REAL,
    note TEXT,
    expires_at TEXT NOT NULL
  );
`;
