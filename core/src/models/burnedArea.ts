import type { MultiPolygon, Polygon } from 'geojson';
import { z } from 'zod';
import { freshnessSchema, timestampSchema } from './freshness';

/** `europe_med` is EFFIS, which maps scars. `global` is GWIS, which draws estimates around hotspots. */
export const BURNED_REGIONS = ['europe_med', 'global'] as const;
export type BurnedRegion = (typeof BURNED_REGIONS)[number];

/** An id starts with its product's letter, because the two products number their outlines independently. */
export const BURNED_ID_PREFIX: Record<BurnedRegion, string> = { europe_med: 'e', global: 'g' };
export const BURNED_ID_PATTERN = /^[eg][\w-]{1,64}$/;
export const burnedIdSchema = z.string().regex(BURNED_ID_PATTERN, 'must be the id of a burned area');
export const regionOfBurnedId = (id: string): BurnedRegion =>
  id.startsWith(BURNED_ID_PREFIX.europe_med) ? 'europe_med' : 'global';

export const LAND_COVERS = [
  'broadleaf',
  'conifer',
  'mixedForest',
  'scrub',
  'transitional',
  'otherNatural',
  'farmland',
  'builtUp',
  'other',
] as const;
export type LandCover = (typeof LAND_COVERS)[number];

export const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]).readonly();

export const burnedAreaSchema = z.object({
  id: burnedIdSchema,
  burnDate: z.iso.date().describe('The day the fire started, as the provider dates it.'),
  areaHa: z.number().nullable().describe('0 means under a hectare.'),
  region: z.enum(BURNED_REGIONS),
  updatedDate: z.iso.date().nullable().describe('EFFIS: when the outline last changed. GWIS: the last hotspot.'),
  countryCode: z.string().nullable(),
  province: z.string().nullable(),
  commune: z.string().nullable(),
  landCover: z.partialRecord(z.enum(LAND_COVERS), z.number()).nullable().describe('Percentages of the area.'),
  protectedPct: z.number().nullable().describe('The share in Natura 2000 sites.'),
});

/** A burned area without its polygon, which travels as a GeoJSON geometry or in cells. */
export type BurnedArea = z.infer<typeof burnedAreaSchema>;

export const burnedFreshnessSchema = freshnessSchema.extend({
  gaps: z
    .array(
      z.object({
        region: z.enum(BURNED_REGIONS),
        bbox: bboxSchema,
        state: z.enum(['pending', 'behind']).describe('pending: the first poll is under way. behind: polls fail.'),
        lastSuccess: timestampSchema.nullable(),
      }),
    )
    .describe('The sources for this area that are missing or behind, and where each one reaches.'),
});

export type BurnedFreshness = z.infer<typeof burnedFreshnessSchema>;
export type BurnedGap = BurnedFreshness['gaps'][number];

const ringsSchema = z.array(z.array(z.array(z.number())));
const geometrySchema: z.ZodType<Polygon | MultiPolygon> = z.union([
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
]);

export const BURNED_LIST_LIMIT = { outlines: 5000, vertices: 500_000 } as const;

export const burnedListSchema = burnedFreshnessSchema.extend({
  type: z.literal('FeatureCollection'),
  total: z.int().describe('All that match, before any trimming.'),
  trimmed: z
    .boolean()
    .describe(
      `Only the largest fit in ${BURNED_LIST_LIMIT.outlines} outlines, ${BURNED_LIST_LIMIT.vertices} vertices.`,
    ),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      id: burnedIdSchema,
      geometry: geometrySchema,
      properties: burnedAreaSchema,
    }),
  ),
});

export type BurnedList = z.infer<typeof burnedListSchema>;

export const burnedDetailSchema = freshnessSchema.extend({
  ...burnedAreaSchema.shape,
  detectionsInside: z
    .object({ count: z.int(), incomplete: z.boolean().describe('Detections are missing, so the count may be low.') })
    .nullable()
    .describe("The last 14 days' detections in the outline. Null until the backend has obtained detections."),
});

export type BurnedDetail = z.infer<typeof burnedDetailSchema>;
