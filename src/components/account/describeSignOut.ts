import { formatCount } from '@/domain/units/numberFormatting';

export function describeSignOut(
  email: string,
  unsyncedCount: number,
  unassignedCount: number,
): string {
  const retentionText = `Your data stays here, hidden from other accounts, until you sign in on this phone as ${email}.`;
  if (unsyncedCount > 0) {
    return `This phone has ${formatCount(unsyncedCount, 'change')} still to upload. ${retentionText}`;
  }
  if (unassignedCount > 0) {
    return `This phone has ${formatCount(unassignedCount, 'reading')} that you haven’t given to anyone. ${retentionText} A waiting reading expires after 24 hours.`;
  }
  return 'Your family’s history is backed up. It is removed from this phone, and comes back when you sign in again.';
}
