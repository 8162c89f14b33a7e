const YEAR_LENGTH = 'yyyy'.length;

/** Returns the age in whole years on `date`. Both parameters are `yyyy-MM-dd`. */
export function calculateAgeYears(birthDate: string, date: string): number {
  const yearDifference =
    Number(date.slice(0, YEAR_LENGTH)) - Number(birthDate.slice(0, YEAR_LENGTH));
  const isBeforeBirthday = date.slice(YEAR_LENGTH) < birthDate.slice(YEAR_LENGTH);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
