import { z } from 'zod';
import { BURNED_ID_PATTERN, burnedFreshnessSchema } from './burnedArea';
import { columnOf, integers, integersOrNull, sameLength } from './columns';

const LAST_DAY = 100_000;

const isWhole = (value: unknown, most: number): boolean =>
  Number.isInteger(value) && (value as number) >= 0 && (value as number) <= most;
const isRing = (ring: unknown): boolean =>
  Array.isArray(ring) && ring.length >= 6 && ring.length % 2 === 0 && ring.every(Number.isInteger);
const isPolygon = (rings: unknown): boolean => Array.isArray(rings) && rings.length > 0 && rings.every(isRing);

const ids = columnOf<string>((id) => typeof id === 'string' && BURNED_ID_PATTERN.test(id), { type: 'string' });
const days = columnOf<number>((day) => isWhole(day, LAST_DAY), { type: 'integer' });
const shapes = columnOf<number[][][]>((polygons) => Array.isArray(polygons) && polygons.every(isPolygon), {
  type: 'array',
  description: 'Polygons, each a list of open rings, each x,y pairs as differences. The first starts from the anchor.',
});

export const burnedCellSchema = burnedFreshnessSchema.extend({
  burns: z
    .object({ id: ids, day: days, areaHa: integersOrNull, x: integers, y: integers, span: integers, shape: shapes })
    .refine((columns) => sameLength(columns, columns.id.length), 'columns differ in length'),
  groups: z
    .object({ x: integers, y: integers, count: integers, day: days, areaHa: integers })
    .refine((columns) => sameLength(columns, columns.x.length), 'columns differ in length'),
});

/** The reply of `/cells/burned/{z}/{x}/{y}`. */
export type BurnedCell = z.infer<typeof burnedCellSchema>;
