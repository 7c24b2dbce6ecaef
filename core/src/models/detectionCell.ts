import { z } from 'zod';
import { DETECTION_ID_LENGTH } from '../cells/packedDetection';
import { SATELLITES } from '../satellites';
import { integers, integersOrNull, sameLength } from './columns';
import { freshnessSchema } from './freshness';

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
