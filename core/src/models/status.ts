import { z } from 'zod';
import { timestampSchema } from './freshness';

export const sourceStatusSchema = z.object({
  id: z.string().describe('For detections, one of the four sources.'),
  layer: z.enum(['detections', 'burned', 'danger']),
  state: z
    .enum(['pending', 'ok', 'silent', 'failing'])
    .describe(
      'pending: not tried yet. silent: it answers, but has seen nothing lately. failing: the last poll failed.',
    ),
  lastSuccess: timestampSchema.nullable(),
  newestObservation: timestampSchema.nullable(),
  skipped: z.int().describe('Unreadable rows or outlines left out of the last good reply.'),
  problem: z.string().nullable().describe('Why the last poll failed.'),
});

export type SourceStatus = z.infer<typeof sourceStatusSchema>;

export const statusSchema = z.object({
  fetchedAt: timestampSchema.nullable().describe('Of the detections; null until some have been obtained.'),
  now: timestampSchema,
  ready: z.boolean().describe('Every source has been tried once.'),
  sources: z.array(sourceStatusSchema),
});

export type Status = z.infer<typeof statusSchema>;
