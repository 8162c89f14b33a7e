// The rows of one profile are spread over the whole table. With the metrics in the index, the
// averages of a period are read from adjacent pages.
export const CREATE_COVERING_INDEX = `
  DROP INDEX measurements_by_local_date;
  CREATE INDEX measurements_by_local_date ON measurements (
    profile_id, local_date, local_time,
    weight_kg, bmi, fat_pct, muscle_pct, water_pct, bone_kg, visceral_fat, bmr_kcal, protein_pct,
    subcutaneous_fat_pct, metabolic_age, fat_mass_kg, muscle_kg, water_kg, lean_mass_kg, protein_kg
  );
`;
