import { z } from 'zod';
import { timestampSchema } from './freshness';

const tileSetSchema = z.object({
  id: z
    .string()
    .regex(/^\w+$/)
    .describe('Part of the tile path. It is "embedded", or changes with the operator\'s file.'),
  maxZoom: z.int().describe('The deepest tiles. The map enlarges them from there.'),
  tileSize: z.int().describe('In pixels.'),
  credit: z.string().describe('Plain text.'),
});

export const baseMapMetaSchema = z.object({
  fetchedAt: timestampSchema.describe('When the backend opened its map files.'),
  approximate: z.boolean().describe('The embedded map is in use, and can be a kilometre or more off.'),
  map: tileSetSchema,
  imagery: tileSetSchema,
});

export type TileSet = z.infer<typeof tileSetSchema>;
export type BaseMapMeta = z.infer<typeof baseMapMetaSchema>;
