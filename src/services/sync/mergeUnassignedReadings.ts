import type { Transaction } from '@/services/database/Database';
import { addMeasurementImpedance } from '@/services/database/measurements';
import { deleteUnassignedReading } from '@/services/database/unassignedReadings';

/** Removes each unassigned reading that another phone has assigned, keeping its impedance. */
export async function mergeUnassignedReadings(transaction: Transaction): Promise<void> {
  const readings = await transaction.getAllAsync<{ id: string; impedanceOhm: number | null }>(
    `SELECT id, impedance_ohm AS impedanceOhm FROM unassigned_readings AS reading
     WHERE EXISTS (SELECT 1 FROM measurements WHERE id = reading.id)
        OR EXISTS (SELECT 1 FROM tombstones WHERE id = reading.id)`,
    [],
  );
  for (const { id, impedanceOhm } of readings) {
    if (impedanceOhm !== null) await addMeasurementImpedance(transaction, id, impedanceOhm);
    await deleteUnassignedReading(transaction, id);
  }
}
