import { formatCount } from '@/domain/units/numberFormatting';

const RETENTION_TEXT =
  'Your data stays here, hidden from other accounts. Sign in on this phone with the same email to get it back.';
const REMOVAL_TEXT =
  'Your family’s history is backed up. It is removed from this phone, and comes back when you sign in again.';

/** The post draft is deleted with the database, which is kept if either count is positive. */
export function describeSignOut(
  unsyncedCount: number,
  unassignedCount: number,
  hasPostDraft: boolean,
): string {
  if (unsyncedCount > 0) {
    return `This phone has ${formatCount(unsyncedCount, 'change')} still to upload. ${RETENTION_TEXT}`;
  }
  if (unassignedCount > 0) {
    return `This phone has ${formatCount(unassignedCount, 'reading')} that you haven’t given to anyone. ${RETENTION_TEXT} A waiting reading expires after 24 hours.`;
  }
  return hasPostDraft ? `Your unpublished post will be deleted. ${REMOVAL_TEXT}` : REMOVAL_TEXT;
}
