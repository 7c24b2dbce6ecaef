import { z } from 'zod';
import { localStore } from './localStore';

/** Where the map was left. */
export const cameraStore = localStore({
  name: 'camera',
  version: 1,
  schema: z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    zoom: z.number().min(-2).max(24),
  }),
});
