import { z } from 'zod';
import { DETECTION_ID_LENGTH } from '../cells/packedDetection';
import { SATELLITES } from '../satellites';
import { freshnessSchema } from './freshness';

// One native pass per column: checking each number through a schema of its own is too slow on a phone.
const columnOf = <Value>(isValid: (value: unknown) => boolean, items: object) =>
  z.custom<Value[]>((column) => Array.isArray(column) && column.every(isValid)).meta({ type: 'array', items });

const integers = columnOf<number>(Number.isInteger, { type: 'integer' });
const integersOrNull = columnOf<number | null>((value) => value === null || Number.isInteger(value), {
  type: ['integer', 'null'],
});

const sameLength = (columns: Record<string, unknown[]>, rows: number): boolean =>
  Object.values(columns).every((column) => column.length === rows);

export const detectionCellSchema = freshnessSchema.extend({
  detections: z
    .object({
      id: z.string(),
      lat: integers,
      lon: integers,
      minute: integers,
      satellite: integers,
      confidence: integers,
      frp: integersOrNull,
      night: integers,
      scan: integers,
      track: integers,
    })
    .refine(({ id, ...columns }) => sameLength(columns, id.length / DETECTION_ID_LENGTH), 'columns differ in length')
    .refine(
      ({ satellite, confidence }) =>
        satellite.every((index, row) => {
          const instrument = SATELLITES[index]?.instrument;
          return instrument && confidence[row] >= 0 && confidence[row] <= (instrument === 'VIIRS' ? 2 : 100);
        }),
      'unknown satellite or confidence',
    ),
  summaries: z
    .object({ x: integers, y: integers, low: integers, nominal: integers, high: integers, newest: integers })
    .refine((columns) => sameLength(columns, columns.x.length), 'columns differ in length'),
});

/** The reply of `/cells/detections/{window}/{z}/{x}/{y}`. */
export type DetectionCell = z.infer<typeof detectionCellSchema>;
