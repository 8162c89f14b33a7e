export interface Goal {
  id: string;
  profileId: string;
  startKg: number;
  targetKg: number;
  /** Calendar date, `yyyy-MM-dd`. */
  startDate: string;
  /** Calendar date, `yyyy-MM-dd`. */
  targetDate: string | null;
  /** ISO 8601 timestamp in UTC. */
  reachedAt: string | null;
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
}
