import { z } from 'zod';
import { CONTINENTS } from '../countries/countries';
import { REGIONS, WHOLE_WORLD } from '../statistics/region';
import { freshnessSchema, timestampSchema } from './freshness';

const REGION_BY_LOWER_CASE = new Map(REGIONS.map((region) => [region.toLowerCase(), region]));
const REGION_RULE = `must be ${WHOLE_WORLD}, a continent (${CONTINENTS.join(', ')}) or a two-letter ISO country code`;

export const regionParam = z
  .string(REGION_RULE)
  .describe(`In any letter case; ${REGION_RULE}.`)
  .default(WHOLE_WORLD)
  .transform((text) => REGION_BY_LOWER_CASE.get(text.toLowerCase()))
  .pipe(z.string(REGION_RULE));

const countSchema = z.int().nonnegative();

const trendSchema = z.object({
  count: countSchema.describe('Every detection of the window.'),
  compared: countSchema
    .nullable()
    .describe(
      'Those of the satellites that can be compared, without the last 3 h. Null when there is no such satellite.',
    ),
  previous: countSchema.nullable().describe('The same for the window before.'),
  changePct: z
    .number()
    .nullable()
    .describe('From `previous` to `compared`, to a tenth. Null if `previous` is 0 or null.'),
});

const dailyCountSchema = z.object({
  date: z.iso.date(),
  count: countSchema.nullable().describe('Null when no satellite has delivered anything for that day.'),
  partial: z.boolean().describe('The day is not over, or ended less than 3 h ago.'),
  missing: z.array(z.string()).describe('The satellites whose data is absent for all or part of the day.'),
});

export const statisticsSchema = freshnessSchema.extend({
  until: timestampSchema.describe('The end of the window.'),
  daily: z.array(dailyCountSchema).describe('Seven UTC days, today last.'),
  total: trendSchema,
  top: z.array(trendSchema.extend({ countryCode: z.string() })).describe('Up to ten countries, highest count first.'),
  leftOut: z.array(z.string()).describe('The satellites that `compared` and `previous` leave out.'),
});

export type Trend = z.infer<typeof trendSchema>;
export type DailyCount = z.infer<typeof dailyCountSchema>;
export type Statistics = z.infer<typeof statisticsSchema>;
export type CountryTrend = Statistics['top'][number];
