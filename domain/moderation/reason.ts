// Why something is reported, or someone suspended.
import { z } from 'zod';

export const REPORT_REASONS = [
  'spam',
  'abuse',
  'nudity',
  'fraud',
  'impersonation',
  'blackmail',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;
