import { z } from 'zod';
import { CONFIDENCE_LEVELS } from '../confidence';
import { SOURCES } from '../satellites';
import { freshnessSchema, timestampSchema } from './freshness';

export const detectionIdSchema = z.string().regex(/^[0-9a-f]{16}$/, 'must be 16 hexadecimal digits');

export const detectionSchema = z.object({
  id: detectionIdSchema.describe('A hash of source, position and time.'),
  lat: z.number(),
  lon: z.number(),
  acquiredAt: timestampSchema,
  source: z.enum(SOURCES),
  instrument: z.string(),
  satellite: z.string(),
  confidenceRaw: z.string(),
  confidenceLevel: z.enum(CONFIDENCE_LEVELS),
  frpMW: z.number().nullable(),
  dayNight: z.enum(['D', 'N']),
  countryCode: z.string().nullable(),
  scanKm: z.number().nullable().describe("The sensor pixel's size, roughly east-west."),
  trackKm: z.number().nullable().describe("The sensor pixel's size, roughly north-south."),
});

export type Detection = z.infer<typeof detectionSchema>;

/** A detection as a cell gives it. The phone looks up the country itself. */
export type MapDetection = Omit<Detection, 'countryCode'>;

export const detectionListSchema = freshnessSchema.extend({
  total: z.int().describe('All that match, before any trimming.'),
  trimmed: z.boolean(),
  detections: z.array(detectionSchema),
});

export type DetectionList = z.infer<typeof detectionListSchema>;
