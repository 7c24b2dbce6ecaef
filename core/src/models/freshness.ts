import { z } from 'zod';

export const timestampSchema = z.iso.datetime();

export const freshnessSchema = z.object({
  fetchedAt: timestampSchema.describe('When the backend last got this data from its provider; of several, the oldest.'),
  incomplete: z.boolean().describe('A source is missing or behind, so counts may be too low.'),
});

export type Freshness = z.infer<typeof freshnessSchema>;
