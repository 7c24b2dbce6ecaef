import { z } from 'zod';

export const apiErrorSchema = z.object({ error: z.string(), message: z.string().describe('Names the cause.') });

export type ApiError = z.infer<typeof apiErrorSchema>;
