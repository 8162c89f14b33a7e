import { z } from 'zod';

const reportReasonSchema = z
  .enum(['spam', 'harassment', 'inappropriate', 'harmful_advice', 'other'])
  .meta({ id: 'ReportReason' });

export const reportInputSchema = z
  .object({ reason: reportReasonSchema })
  .meta({ id: 'ReportInput' });

export type ReportReason = z.infer<typeof reportReasonSchema>;
