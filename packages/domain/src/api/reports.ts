import * as z from 'zod';
import {createTextSchema, idSchema} from '../validation/text-schemas.ts';

const MAX_REASON_LENGTH = 500;

/** The reasons that the app offers. The API accepts any text. */
export const REPORT_REASONS = ['spam', 'false_information', 'personal_information', 'harassment', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Body of PUT /v1/reports/:reportId. */
export const reportWriteSchema = z.object({
  targetType: z.enum(['note', 'comment']),
  targetId: idSchema,
  reason: createTextSchema(MAX_REASON_LENGTH).min(1),
});

/** `id` differs from the requested one when the caller had already reported the target. */
export const reportReceiptSchema = z.object({id: idSchema, isDuplicate: z.boolean()});

export type ReportWrite = z.infer<typeof reportWriteSchema>;
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;
